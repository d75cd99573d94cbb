import { randomUUID } from 'node:crypto'

/** `refused` marks a value that no route may accept; `accepted`, one that is as good as the valid one. */
type Spoiled = { value: unknown; verdict?: 'refused' | 'accepted' }

const UUID = /^[0-9a-f]{8}-[0-9a-f-]{27}$/
const refused = (...values: unknown[]): Spoiled[] =>
  values.map((value) => ({ value, verdict: 'refused' }))
const doubtful = (...values: unknown[]): Spoiled[] => values.map((value) => ({ value }))

const badInstants = [
  ...refused(
    '2027-02-30T10:00:00Z',
    '2027-01-07T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-01-07T10:00:00'
  ),
  ...doubtful(
    '1970-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999999-23:59',
    '2027-03-14T02:30:00-05:00'
  )
]
const badDates = [
  ...refused('2027-02-29', '2027-13-01', '0000-01-01', '275760-09-13'),
  ...doubtful('1970-01-01', '2199-12-31')
]
const badText = [
  ...refused('a\0b', 'x'.repeat(21_000)),
  ...doubtful('', ' ', 'a\ud800b', "'; --%_\\", '__proto__', '😀'.repeat(9), '2027-01-07')
]
const badNumbers = [
  ...refused(1e308, -1e308),
  ...doubtful(-1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER)
]

function ofSameType(value: unknown): Spoiled[] {
  if (typeof value === 'number') return badNumbers
  if (Array.isArray(value))
    return [
      ...doubtful([], [...value, ...value], [null]),
      ...refused(Array(1001).fill(value[0] ?? 1))
    ]
  if (typeof value !== 'string') return []
  if (UUID.test(value))
    return [
      { value: value.toUpperCase(), verdict: 'accepted' },
      ...doubtful(randomUUID(), '00000000-0000-0000-0000-000000000000'),
      ...refused(`${value}\0`, value.slice(1))
    ]
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return badInstants
  return /^\d{4}-\d\d-\d\d$/.test(value) ? badDates : badText
}

const ofOtherTypes = (value: unknown): Spoiled[] => [
  ...refused(...['text', 7, true, [[]]].filter((other) => typeof other !== typeof value)),
  ...doubtful(undefined, null, {}, { toString: 1 })
]

/** Every copy of `value` that is wrong in exactly one place. */
export function spoil(
  value: unknown,
  path: string,
  { typed = true } = {}
): (Spoiled & { path: string })[] {
  const own = [...ofSameType(value), ...(typed ? ofOtherTypes(value) : [])].map((each) => ({
    ...each,
    path
  }))
  if (typeof value !== 'object' || value === null) return own
  const inner = Object.entries(value).flatMap(([key, part]) =>
    spoil(part, `${path}.${key}`, { typed }).map((each) => ({
      ...each,
      value: Array.isArray(value)
        ? value.with(Number(key), each.value)
        : { ...value, [key]: each.value }
    }))
  )
  return [...own, ...inner]
}

/** Values for a query parameter that the valid call leaves out. */
export const strayValues = [
  'a\0b',
  '%_\\',
  '',
  '-1',
  '1e999',
  '99999999999',
  ['1', '2'],
  'x'.repeat(500),
  randomUUID(),
  `${randomUUID()}2027-02-30T00:00:00Z`,
  `${randomUUID()}1970-01-01T00:00:00+23:59`,
  `${randomUUID()}'`
]

const DEPTH = 30_000
export const deeplyNested = `${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}`

/** Bodies that no route accepts. */
export const brokenBodies = [
  '{"a":',
  '\0',
  'undefined',
  '{"__proto__":{"a":1}}',
  '{"constructor":{"prototype":{}}}',
  Buffer.from([0x22, 0xff, 0xfe])
]

export const oddHeaders = [
  { authorization: 'Bearer ' },
  { authorization: `Basic ${'é'.repeat(4000)}` },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/xml' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip' },
  { 'idempotency-key': '' },
  { 'idempotency-key': 'k'.repeat(201) },
  { 'idempotency-key': "é'\\" },
  { 'x-forwarded-for': 'nobody' },
  { host: '"><' }
]
