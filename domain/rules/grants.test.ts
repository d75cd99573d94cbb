import fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  expiryProblem,
  formatCode,
  formatSchedule,
  isWithinHours,
  laterEnds,
  passEndProblem,
  readCode,
  timeOf,
  usualVisit
} from './grants'
import { addMinutes, instantAt } from './time'

const ZONE = 'America/New_York'
const START = '2027-01-06T13:00:00.000Z'
const seeded = { seed: 1 }

test('a keycard’s hours are exactly the stretch that starts on its weekday', () => {
  const minute = fc.integer({ min: 0, max: 1439 })
  const sunday = instantAt('2027-01-03', 0, ZONE)
  const WEEK = 7 * 1440
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 6 }),
      minute,
      minute,
      fc.integer({ min: -1440, max: 2880 }),
      (weekday, start, end, offset) => {
        const length = (end - start + 1440) % 1440 || 1440
        const now = addMinutes(sunday, WEEK + weekday * 1440 + start + offset)
        expect(
          isWithinHours(
            { weekdays: [weekday], startTime: timeOf(start), endTime: timeOf(end) },
            now,
            ZONE
          )
        ).toBe(offset >= 0 && offset < length)
      }
    ),
    { ...seeded, numRuns: 1000 }
  )
})

test('hours follow the building’s clock across its change', () => {
  const sundays = { weekdays: [0], startTime: '09:00', endTime: '10:00' }
  expect(
    ['2027-03-07T14:00:00.000Z', '2027-03-14T13:00:00.000Z', '2027-03-14T14:00:00.000Z'].map(
      (now) => isWithinHours(sundays, now, ZONE)
    )
  ).toEqual([true, true, false])
})

test('the usual visit and every offered extension are allowed', () => {
  const minutes = fc.integer({ min: 1, max: 7 * 1440 })
  fc.assert(
    fc.property(minutes, minutes, (length, elapsed) => {
      const pass = { from: START, to: addMinutes(START, length) }
      const now = addMinutes(START, elapsed)
      expect(passEndProblem(usualVisit(now), now)).toBeNull()
      for (const to of laterEnds(pass, now))
        expect([to > pass.to, passEndProblem({ ...pass, to }, now)]).toEqual([true, null])
    }),
    seeded
  )
})

test('a keycard ends within a year', () => {
  expect(
    ['2027-01-05', '2027-01-06', '2028-01-05', '2028-01-06'].map(
      (day) => expiryProblem(day, '2027-01-06') === null
    )
  ).toEqual([false, true, true, false])
})

test('a code is read however it is typed', () => {
  expect(readCode(formatCode('01ABC1XYZ9'))).toBe('01ABC1XYZ9')
  expect(readCode(' olabc ixyz9')).toBe('01ABC1XYZ9')
})

test('overnight hours say so', () => {
  expect(formatSchedule({ weekdays: [5], startTime: '22:00', endTime: '06:00' }, 'en-US')).toBe(
    'Fri, 10:00\u00a0PM to 6:00\u00a0AM the next day'
  )
})
