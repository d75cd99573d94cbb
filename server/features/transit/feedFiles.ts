import { Readable } from 'node:stream'

import { CsvError, parse } from 'csv-parse'
import { unzipSync } from 'fflate'
import { z } from 'zod'

import type { PlainDate } from '@/domain/rules/time'

const MAX_FILE_BYTES = 4_000_000_000
const MAX_VALUE_LENGTH = 500
const MAX_ROW_LENGTH = 100_000
const MAX_INTEGER = 2 ** 31 - 1
const CHUNK_BYTES = 256 * 1024

// Feeds end their service in years such as 9999, which the app's own dates refuse.
const isoDate = z.iso.date()

/** `fraction` runs from 0 to 1 within each step. */
export type OnProgress = (progress: { step: string; fraction: number }) => void
export type FeedSource = { zip: Uint8Array; onProgress: OnProgress }

/** The current row of a feed's file. Its errors name the file, the row and the column. */
export class FeedRow {
  values: string[] = []
  number = 1
  private readonly columns: Map<string, number>

  constructor(
    private readonly file: string,
    header: string[]
  ) {
    this.columns = new Map(header.map((name, index) => [name.trim(), index]))
  }

  refuse(problem: string): never {
    throw new Error(`${this.file}, row ${this.number}: ${problem}.`)
  }

  text(column: string): string {
    const value = this.values[this.columns.get(column) ?? this.values.length]?.trim() ?? ''
    if (value.length > MAX_VALUE_LENGTH)
      this.refuse(`${column} is longer than ${MAX_VALUE_LENGTH} characters`)
    if (value.includes('\0')) this.refuse(`${column} is not text`)
    return value
  }

  required(column: string): string {
    return this.text(column) || this.refuse(`${column} is missing`)
  }

  private refuseValue(column: string, wanted: string): never {
    this.refuse(`${column} "${this.text(column)}" is not ${wanted}`)
  }

  decimal(column: string, min: number, max: number): number {
    const value = Number(this.required(column))
    return value >= min && value <= max
      ? value
      : this.refuseValue(column, `a number from ${min} to ${max}`)
  }

  integer(column: string, min: number, max = MAX_INTEGER): number {
    const value = this.decimal(column, min, max)
    return Number.isInteger(value) ? value : this.refuseValue(column, 'a whole number')
  }

  date(column: string): PlainDate {
    const date = this.required(column).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    return isoDate.safeParse(date).success
      ? date
      : this.refuseValue(column, 'a date such as 20270107')
  }

  /** Seconds into the service day, which may run for several days. */
  time(column: string): number {
    const parts =
      /^([01]?\d?\d):([0-5]\d):([0-5]\d)$/.exec(this.required(column)) ??
      this.refuseValue(column, 'a time such as 25:10:00')
    return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3])
  }

  /** The record of another file that this column names. */
  reference<Record>(column: string, records: Map<string, Record>, file: string): Record {
    const record = records.get(this.required(column))
    return record === undefined ? this.refuseValue(column, `in ${file}`) : record
  }

  newId(column: string, taken: Map<string, unknown>): string {
    const id = this.required(column)
    return taken.has(id) ? this.refuseValue(column, 'unique') : id
  }
}

function unzipped(zip: Uint8Array, file: string): Uint8Array | undefined {
  try {
    const files = unzipSync(zip, {
      filter: ({ name, originalSize }) => {
        if (name !== file && !name.endsWith(`/${file}`)) return false
        if (originalSize > MAX_FILE_BYTES) throw new Error(`${file} is larger than 4 GB`)
        return true
      }
    })
    return files[file] ?? Object.values(files)[0]
  } catch (cause) {
    throw new Error(`The feed is not a zip file that can be read: ${(cause as Error).message}.`, {
      cause
    })
  }
}

function* inChunks(bytes: Uint8Array, report: (fraction: number) => void): Generator<Buffer> {
  for (let from = 0; from < bytes.length; from += CHUNK_BYTES) {
    report(from / bytes.length)
    yield Buffer.from(bytes.subarray(from, from + CHUNK_BYTES))
  }
  report(1)
}

export async function eachRow(
  { zip, onProgress }: FeedSource,
  file: string,
  need: 'required' | 'optional',
  visit: (row: FeedRow) => void
): Promise<void> {
  const bytes = unzipped(zip, file)
  if (!bytes && need === 'required') throw new Error(`The feed has no ${file}.`)
  if (!bytes) return
  const records: AsyncIterable<string[]> = Readable.from(
    inChunks(bytes, (fraction) => onProgress({ step: `Reading ${file}`, fraction }))
  ).pipe(
    parse({
      bom: true,
      ltrim: true,
      max_record_size: MAX_ROW_LENGTH,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true
    })
  )
  let row: FeedRow | undefined
  try {
    for await (const values of records) {
      if (!row) {
        row = new FeedRow(file, values)
        continue
      }
      row.values = values
      row.number++
      if (values.some(Boolean)) visit(row)
    }
  } catch (cause) {
    throw cause instanceof CsvError
      ? new Error(`${file} is not valid CSV. ${cause.message}.`, { cause })
      : cause
  }
}
