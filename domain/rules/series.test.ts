import fc from 'fast-check'
import { expect, test } from 'vitest'

import { MAX_SERIES_DATES, seriesStarts, untilForCount } from './series'
import { anyInstant, anyZone, NEW_YORK } from './testing'
import { dateIn } from './time'

const startsOf = (first, freq, until) => seriesStarts(first, { freq, until }, NEW_YORK).starts

test('a weekly series keeps its clock time across a clock change', () => {
  expect(startsOf('2027-03-09T14:00:00.000Z', 'weekly', '2027-03-16')).toEqual([
    '2027-03-09T14:00:00.000Z',
    '2027-03-16T13:00:00.000Z'
  ])
})

test('a monthly date that a month lacks becomes its last day, and comes back', () => {
  const dates = startsOf('2027-01-31T14:00:00.000Z', 'monthly', '2027-04-30').map((start) =>
    start.slice(5, 10)
  )
  expect(dates).toEqual(['01-31', '02-28', '03-31', '04-30'])
})

test('"until" is inclusive, and the 4-week preset gives 4', () => {
  expect(untilForCount('2027-01-07', 'weekly', 4)).toBe('2027-02-03')
  expect(startsOf('2027-01-07T14:00:00.000Z', 'weekly', '2027-02-03')).toHaveLength(4)
  expect(startsOf('2027-01-07T14:00:00.000Z', 'weekly', '2027-02-04')).toHaveLength(5)
})

test('a preset gives its count, up to the cap', () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyZone,
      fc.constantFrom('weekly', 'monthly'),
      fc.integer({ min: 1, max: 20 }),
      (first, zone, freq, count) => {
        const { starts, capped } = seriesStarts(
          first,
          { freq, until: untilForCount(dateIn(first, zone), freq, count) },
          zone
        )
        expect(new Set(starts).size).toBe(Math.min(count, MAX_SERIES_DATES))
        expect(capped).toBe(count > MAX_SERIES_DATES)
      }
    )
  )
})
