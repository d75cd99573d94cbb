import fc from 'fast-check'
import { expect, test } from 'vitest'

import { daySlots, pickSeats, placesLeft, rangeProblem } from './slots'
import { anyInstant, anyZone, NEW_YORK } from './testing'
import { addDays, dateIn, instantAt } from './time'

const at = (hour) => instantAt('2027-01-07', hour * 60, NEW_YORK)
const range = (from, to) => ({ start: at(from), end: at(to) })
const room = { seated: false, places: 1 }
const hours = { openHour: 8, closeHour: 22, slotMin: 30 }

test('a room taken from 10 to 11 is free on both sides', () => {
  const taken = [{ ...range(10, 11), seats: [], holdUntil: null }]
  const left = [range(9.5, 10), range(10.5, 11), range(11, 11.5)].map((each) =>
    placesLeft(room, taken, each, at(8))
  )
  expect(left).toEqual([1, 0, 1])
})

test('a hold frees its slot at the moment it expires', () => {
  const held = [{ ...range(10, 11), seats: [], holdUntil: at(9) }]
  expect([at(8.75), at(9)].map((now) => placesLeft(room, held, range(10, 11), now))).toEqual([0, 1])
})

test.each([
  [range(11, 10), /after the start/],
  [range(8, 9), /passed/],
  [range(21.5, 22.5), /opening hours/],
  [range(10.25, 11), /30-minute/]
])('%j is refused', (wanted, problem) =>
  expect(rangeProblem(wanted, hours, at(8.5), NEW_YORK)).toMatch(problem)
)

test('a day that is open round the clock has 23 slots when the clocks go forward', () => {
  expect(
    daySlots({ openHour: 0, closeHour: 24, slotMin: 60 }, '2027-03-14', NEW_YORK)
  ).toHaveLength(23)
})

test('every slot of a grid passes the booking rule', () => {
  const anyHours = fc.record({
    openHour: fc.integer({ min: 0, max: 11 }),
    closeHour: fc.integer({ min: 14, max: 24 }),
    slotMin: fc.constantFrom(30, 45, 60, 120)
  })
  fc.assert(
    fc.property(anyInstant, anyZone, anyHours, (now, zone, open) => {
      const slots = daySlots(open, addDays(dateIn(now, zone), 1), zone)
      return slots.length > 0 && slots.every((slot) => rangeProblem(slot, open, now, zone) === null)
    })
  )
})

test('the usual seats are offered if free, else as many side by side', () => {
  expect(pickSeats([5, 6], [1], 12)).toEqual([5, 6])
  expect(pickSeats([5, 6], [2, 5], 12)).toEqual([3, 4])
  expect(pickSeats([1, 2], [2], 3)).toBeNull()
})
