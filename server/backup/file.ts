import fs from 'node:fs'
import { pipeline } from 'node:stream'
import { pipeline as finishPipeline } from 'node:stream/promises'
import zlib from 'node:zlib'

import { z } from 'zod'

// A backup is gzipped JSON lines: a header, each table followed by its rows, and an end line.
// Values are in PostgreSQL's text form, which every engine and version reads alike.
const FORMAT = 'residence-concierge-backup'
const VERSION = 1

const stamp = z.object({ format: z.literal(FORMAT), version: z.int() })
const header = z.object({ migrations: z.int().min(1), building: z.string(), createdAt: z.string() })
const entry = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ rows: z.array(z.array(z.string().nullable())) }),
  z.object({ sequence: z.string(), value: z.string() }),
  z.object({ totalRows: z.int() })
])
export type Header = z.infer<typeof header>
export type Entry = z.infer<typeof entry>

export const newerRelease = (): Error =>
  new Error('This backup was made by a newer release. Install that release to restore it.')
export const damaged = (): Error =>
  new Error('This backup is cut short or damaged. Nothing was changed.')

/** The file gets its name only once it is whole and on disk. */
export async function writeBackup(
  file: string,
  first: Header,
  entries: AsyncIterable<Entry>
): Promise<void> {
  const partial = `${file}.partial`
  try {
    await finishPipeline(
      async function* () {
        yield `${JSON.stringify({ format: FORMAT, version: VERSION, ...first })}\n`
        for await (const each of entries) yield `${JSON.stringify(each)}\n`
      },
      zlib.createGzip(),
      fs.createWriteStream(partial, { mode: 0o600, flush: true })
    )
    fs.renameSync(partial, file)
  } finally {
    fs.rmSync(partial, { force: true })
  }
}

/** Not readline, which reads a thousand lines ahead: here a line can be megabytes of photos. */
async function* linesOf(file: string): AsyncGenerator<unknown> {
  // The pipeline's errors surface in the loop below.
  const text = pipeline(fs.createReadStream(file), zlib.createGunzip(), () => {}).setEncoding(
    'utf8'
  )
  let unfinished = ''
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n')
    lines[0] = unfinished + lines[0]
    unfinished = lines.pop() ?? ''
    for (const line of lines) yield JSON.parse(line)
  }
}

export async function readHeader(file: string): Promise<Header> {
  fs.accessSync(file, fs.constants.R_OK)
  const lines = linesOf(file)
  const first = await lines.next().then(
    ({ value }) => value as unknown,
    () => null
  )
  await lines.return(null)
  const version = stamp.safeParse(first).data?.version
  if (version !== undefined && version > VERSION) throw newerRelease()
  const parsed = header.safeParse(first)
  if (version === undefined || !parsed.success)
    throw new Error(
      `${file} is not a Residence Concierge backup, or is damaged. Nothing was changed.`
    )
  return parsed.data
}

/** Reads to the last byte, where gzip's checksum is. */
export async function* readEntries(file: string): AsyncGenerator<Entry> {
  try {
    const lines = linesOf(file)
    await lines.next()
    for await (const line of lines) yield entry.parse(line)
  } catch {
    throw damaged()
  }
}
