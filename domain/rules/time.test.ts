import fc from 'fast-check'
import { expect, test } from 'vitest'

import { anyInstant, anyZone, NEW_YORK } from './testing'
import { dateIn, dayRange, instantAt, overlaps, wallClock } from './time'

test('a skipped clock time moves forward, and a repeated one is the first', () => {
  expect(instantAt('2027-03-14', 150, NEW_YORK)).toBe('2027-03-14T07:30:00.000Z')
  expect(instantAt('2027-11-07', 90, NEW_YORK)).toBe('2027-11-07T05:30:00.000Z')
  expect(instantAt('2027-10-31', 90, 'Europe/London')).toBe('2027-10-31T00:30:00.000Z')
})

test('a wall-clock time names its instant, or the first one that reads the same', () => {
  fc.assert(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const reading = wallClock(instant, zone)
      const named = instantAt(reading.date, reading.minute, zone)
      expect(named <= instant).toBe(true)
      expect(wallClock(named, zone)).toEqual(reading)
    })
  )
})

test('every instant lies within its own day', () => {
  fc.assert(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const { start, end } = dayRange(dateIn(instant, zone), zone)
      return start <= instant && instant < end
    })
  )
})

test('ranges that only touch do not overlap', () => {
  expect(overlaps({ start: '10', end: '11' }, { start: '11', end: '12' })).toBe(false)
  expect(overlaps({ start: '10', end: '12' }, { start: '11', end: '13' })).toBe(true)
})
