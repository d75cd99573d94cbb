import { expect, test } from 'vitest'

import { ny } from '@/server/testing/clock'

import { firstOpenDate, fitsGrid, renewalOf, seatsTakenDuring } from './slotChoice'
import { daySlots } from './slots'

const zone = 'America/New_York'
const hours = { openHour: 9, closeHour: 12, slotMin: 30 }
const range = (from, to) => ({ start: ny(`01-07 ${from}`), end: ny(`01-07 ${to}`) })
const grid = daySlots(hours, '2027-01-07', zone).map((slot, index) => ({
  ...slot,
  free: index !== 2 && index !== 3,
  takenSeats: [index]
}))

test.each([
  ['09:00', '10:00', true],
  ['11:00', '12:00', true],
  ['09:30', '10:30', false],
  ['11:30', '12:30', false],
  ['09:15', '10:00', false]
])('with 10:00 to 11:00 taken, %s to %s fits: %s', (from, to, fits) => {
  expect(fitsGrid(grid, range(from, to))).toBe(fits)
})

test('a seat taken in any slot of a range is taken for all of it', () => {
  expect(seatsTakenDuring(grid, range('09:00', '10:00'))).toEqual([0, 1])
})

test('the picker opens on tomorrow once the last slot has begun', () => {
  expect(firstOpenDate(hours, ny('01-07 11:30'), zone)).toBe('2027-01-07')
  expect(firstOpenDate(hours, ny('01-07 11:31'), zone)).toBe('2027-01-08')
})

test('a renewal keeps the weekday, the clock time and the length, and never starts in the past', () => {
  const series = { freq: 'weekly', firstStart: ny('02-16 09:00'), until: '2027-03-15' } as const
  expect(renewalOf(series, ny('03-08 12:00'), zone)).toEqual({
    start: '2027-03-16T13:00:00.000Z',
    count: 4
  })
  expect(renewalOf(series, ny('03-24 12:00'), zone).start).toBe(ny('03-30 09:00'))
})
