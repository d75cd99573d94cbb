import path from 'node:path'

import { parse } from 'csv-parse/sync'

import { columnOf, isHeader } from './columns'
import type { Column } from './columns'
import { readWorkbook } from './workbook'
import type { Sheet } from './workbook'

const SEPARATORS = [',', ';', '\t', '|']
const HEADER_WITHIN_ROWS = 50

/** `row` is the number that a spreadsheet shows beside it. */
export type SheetRow = { row: number; cells: Partial<Record<Column, string>>; overflows: boolean }

const parseCsv = (bytes: Buffer, delimiter: string, to?: number): string[][] =>
  parse(bytes, {
    delimiter,
    to,
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: to !== undefined,
    record_delimiter: ['\r\n', '\n', '\r']
  })

/** The separator is the one that makes a header appear. */
function readCsv(bytes: Buffer): Sheet[] {
  const separator = SEPARATORS.find((each) =>
    parseCsv(bytes, each, HEADER_WITHIN_ROWS).some(isHeader)
  )
  return separator ? [{ name: '', rows: parseCsv(bytes, separator) }] : []
}

function readSheets(fileName: string, bytes: Buffer): Sheet[] {
  const extension = path.extname(fileName).toLowerCase()
  if (['.xls', '.ods', '.numbers', '.pdf'].includes(extension))
    throw new Error(`${extension} files cannot be read. Save the list as .xlsx or as CSV UTF-8.`)
  try {
    return extension === '.xlsx' ? readWorkbook(bytes) : readCsv(bytes)
  } catch (error) {
    const { message, records } = error as Error & { records?: number }
    throw new Error(
      records === undefined
        ? `${fileName} cannot be opened (${message}). Save it again, without a password.`
        : `Row ${records + 1} cannot be read: ${message}.`
    )
  }
}

/** Drops invisible characters, and the ="0402" and '0402 with which spreadsheets protect text. */
const tidy = (cell = ''): string =>
  cell
    .normalize()
    // Full-width letters only: NFKC on everything would turn unit 1½ into 11⁄2.
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+-])/, '')

function columnsOf(header: string[]): (Column | undefined)[] {
  const columns = header.map(columnOf)
  const twice = columns.find((column, index) => column && columns.indexOf(column) < index)
  if (!twice) return columns
  const names = header
    .filter((heading) => columnOf(heading) === twice)
    .map((heading) => `"${heading}"`)
  throw new Error(
    `The columns ${names.join(' and ')} mean the same. Remove or rename the one not to use.`
  )
}

/** Finds the header, and gives the rows below it with what was passed over. */
export function readSheet(fileName: string, bytes: Buffer): { rows: SheetRow[]; notes: string[] } {
  const [sheet, ...others] = readSheets(fileName, bytes).filter(({ rows }) => rows.some(isHeader))
  if (!sheet)
    throw new Error(
      `No header row was found in ${fileName}. It needs columns named Unit and Floor, and may have Name, Email, Phone, Role and Lives elsewhere.`
    )
  const top = sheet.rows.findIndex((cells) => cells && isHeader(cells))
  const header = Array.from(sheet.rows[top] ?? [], (cell) => tidy(cell))
  const columns = columnsOf(header)
  const notes = others.map(
    ({ name }) =>
      `The sheet "${name}" is not read, only "${sheet.name}". Save it as a file of its own to import it.`
  )
  const unused = header.filter((heading, index) => heading && !columns[index])
  if (unused.length > 0) notes.push(`Columns not used: ${unused.join(', ')}.`)

  const rows = sheet.rows.flatMap((raw, index): SheetRow[] => {
    const cells = raw.map((cell) => tidy(cell))
    const first = cells.find(Boolean)
    // A printed list repeats its header on each page.
    if (index <= top || !first || isHeader(cells)) return []
    if (/^(grand |sub)?totals?\b/i.test(first) && !cells.some((cell) => cell.includes('@'))) {
      notes.push(`Row ${index + 1} is a total, and is left out.`)
      return []
    }
    return [
      {
        row: index + 1,
        cells: Object.fromEntries(
          columns.flatMap((column, at) => (column ? [[column, cells[at] ?? '']] : []))
        ),
        // In a CSV file this means that an unquoted separator has shifted the cells.
        overflows: !sheet.name && cells.slice(header.length).some(Boolean)
      }
    ]
  })
  if (rows.length === 0) throw new Error(`${fileName} has a header and no rows below it.`)
  return { rows, notes }
}
