import { read } from '@e965/xlsx'
import type { CellObject } from '@e965/xlsx'

/** `rows[0]` is row 1. Empty rows and cells may be holes. */
export type Sheet = { name: string; rows: string[][] }

/** Stands for a cell that a spreadsheet turned into a date, as it does with a unit typed "3-1". */
export const DATE_CELL = '#DATE'

/** A number is taken whole, not as 1.2E+10, but 402 shown as 0402 is unit 0402. */
function textOf({ t: type, v: value = '', w: shown = '', z: format }: CellObject): string {
  if (type === 'd') return DATE_CELL
  return type === 'e' || (type === 'n' && /^0+$/.test(String(format))) ? shown : String(value)
}

/** The visible sheets of an .xlsx file, with every cell as text. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  // The library would take a renamed CSV file too, and read its 0402 as 402.
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK')
    throw new Error('it is not a plain .xlsx file')
  const { SheetNames, Sheets, Workbook } = read(bytes, {
    dense: true,
    cellDates: true,
    cellNF: true
  })
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    rows: (Sheets[name]?.['!data'] ?? []).map((cells) => cells.map(textOf))
  }))
}
