import path from 'node:path'

import { strFromU8, unzipSync } from 'fflate'

/** `rows[0]` is row 1. Empty rows and cells may be holes. */
export type Sheet = { name: string; rows: string[][] }

/** Stands for a cell that a spreadsheet turned into a date, as it does with a unit typed "3-1". */
export const DATE_CELL = '#DATE'

const MAX_PART_BYTES = 50_000_000
const BUILT_IN_DATE_FORMATS = { from: 14, to: 22 }
const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }

type Element = { inner: string; attribute: (name: string) => string }

const unescape = (xml: string): string =>
  xml.replace(/&(#?)(\w+);/g, (whole, hash: string, name: string) =>
    hash ? String.fromCodePoint(Number(`0${name}`)) : (entities[name] ?? whole)
  )

/** Enough for a workbook's parts, where none of the elements that we read nests in itself. */
const elements = (xml: string, tag: string): Element[] =>
  [
    ...xml.matchAll(
      new RegExp(`<(?:\\w+:)?${tag}(\\s[^>]*?)?(?:/>|>(.*?)</(?:\\w+:)?${tag}>)`, 'gs')
    )
  ].map(([, attributes = '', inner = '']) => ({
    inner,
    attribute: (name) =>
      unescape(new RegExp(`[\\s:]${name}=(["'])(.*?)\\1`).exec(attributes)?.[2] ?? '')
  }))

/** Joins a cell's runs of text, without the reading aids that follow Japanese names. */
const textOf = (xml: string): string =>
  unescape(
    elements(xml.split(/<(?:\w+:)?rPh\b/)[0] ?? '', 't')
      .map(({ inner }) => inner)
      .join('')
  ).replaceAll('_x000D_', '')

/** How each cell style shows a number, as far as it matters here: 402 shown as 0402 is unit 0402. */
function numberStyles(xml: string): ((value: string) => string)[] {
  const codes = new Map(
    elements(xml, 'numFmt').map(({ attribute }) => [attribute('numFmtId'), attribute('formatCode')])
  )
  return elements(elements(xml, 'cellXfs')[0]?.inner ?? '', 'xf').map(({ attribute }) => {
    const id = attribute('numFmtId')
    const code = (codes.get(id) ?? '').replace(/".*?"|\[.*?\]|\\./g, '')
    const isDate =
      (Number(id) >= BUILT_IN_DATE_FORMATS.from && Number(id) <= BUILT_IN_DATE_FORMATS.to) ||
      /[dmy]/i.test(code)
    return (value) =>
      isDate
        ? DATE_CELL
        : /^0+$/.test(code) && /^\d+$/.test(value)
          ? value.padStart(code.length, '0')
          : value
  })
}

const columnIndex = (reference: string): number =>
  [...reference.replace(/\d/g, '')].reduce(
    (index, letter) => index * 26 + parseInt(letter, 36) - 9,
    0
  ) - 1

/** The visible sheets of an .xlsx file, with every cell as text. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => /\.(xml|rels)$/.test(name) && originalSize < MAX_PART_BYTES
  })
  const part = (name: string): string => strFromU8(parts[name] ?? new Uint8Array())
  const shared = elements(part('xl/sharedStrings.xml'), 'si').map(({ inner }) => textOf(inner))
  const styles = numberStyles(part('xl/styles.xml'))
  const files = new Map(
    elements(part('xl/_rels/workbook.xml.rels'), 'Relationship').map(({ attribute }) => [
      attribute('Id'),
      path.posix.resolve('/xl', attribute('Target')).slice(1)
    ])
  )

  function valueOf({ inner, attribute }: Element): string {
    const type = attribute('t')
    const value = unescape(elements(inner, 'v')[0]?.inner ?? '')
    if (type === 'inlineStr') return textOf(inner)
    if (value === '' || type === 'str' || type === 'e') return value
    if (type === 's') return shared[Number(value)] ?? ''
    if (type === 'b') return value === '1' ? 'true' : 'false'
    if (type === 'd') return DATE_CELL
    const number = String(Number(Number(value).toPrecision(15)))
    return styles[Number(attribute('s'))]?.(number) ?? number
  }

  return elements(part('xl/workbook.xml'), 'sheet')
    .filter(({ attribute }) => !/hidden/i.test(attribute('state')))
    .map(({ attribute }) => {
      const rows: string[][] = []
      for (const row of elements(part(files.get(attribute('id')) ?? ''), 'row')) {
        const cells: string[] = []
        for (const cell of elements(row.inner, 'c'))
          cells[cell.attribute('r') ? columnIndex(cell.attribute('r')) : cells.length] =
            valueOf(cell)
        rows[Number(row.attribute('r') || rows.length + 1) - 1] = cells
      }
      return { name: attribute('name'), rows }
    })
}
