import fc from 'fast-check'
import { expect, test } from 'vitest'

import { dietMarks, dietWarning } from './menu'
import { orderTimeProblem, orderTimes } from './orders'
import { addDays, addMinutes, dateIn } from './time'
import { byHabit, pickupPointsFor } from './valet'

const place = { timeZone: 'America/New_York', locale: 'en-US' }
const grill = { name: 'Grill', openHour: 11, closeHour: 23 }
const at = (time) => new Date(`2027-01-06T${time}-05:00`).toISOString()

test('a warning names every clashing ingredient, and only the diets that they break', () => {
  const dish = { name: 'Tart', contains: ['dairy', 'egg', 'gluten', 'nuts'] }
  expect(dietWarning(dish, ['vegan', 'soy-free', 'nut-free'])).toBe(
    'Tart contains dairy, egg and nuts, which your vegan and nut-free diet excludes.'
  )
  expect(dietWarning(dish, ['vegetarian'])).toBeNull()
  expect(dietMarks(dish)).toEqual(['vegetarian'])
  expect(dietMarks({ name: 'Juice', contains: [] })).toEqual(['vegan', 'gluten-free'])
})

test.each([
  ['10:50', undefined, /serves from 11:00\u00a0AM to 11:00\u00a0PM/],
  ['11:00', undefined, null],
  ['22:40', undefined, /serves from/],
  ['08:00', '11:00', null],
  ['08:00', '23:00', /serves from/],
  ['12:00', '12:19', /needs 20 minutes/],
  ['12:00', '12:20', null]
])('at %s, an order for %s', (now, forTime, expected) => {
  expect(orderTimeProblem(grill, forTime && at(forTime), at(now), place)).toEqual(
    expected && expect.stringMatching(expected)
  )
})

test('every time that is offered is still accepted 20 minutes later, across a clock change too', () => {
  const hours = fc.integer({ min: 0, max: 23 }).chain((openHour) =>
    fc.record({
      name: fc.constant('Venue'),
      openHour: fc.constant(openHour),
      closeHour: fc.integer({ min: openHour + 1, max: 24 })
    })
  )
  fc.assert(
    fc.property(hours, fc.nat(5 * 1440), fc.nat(7), (venue, minutes, ahead) => {
      const now = addMinutes('2027-03-11T00:00:00.000Z', minutes)
      const date = addDays(dateIn(now, place.timeZone), ahead)
      for (const time of orderTimes(venue, date, now, place.timeZone))
        expect(orderTimeProblem(venue, time, addMinutes(now, 20), place)).toBeNull()
    }),
    { seed: 1 }
  )
})

test('the usual choice is the most used, then the latest', () => {
  expect(byHabit(['a', 'b', 'c', 'd'], ['c', 'b', 'd', 'd'])).toEqual(['d', 'c', 'b', 'a'])
  expect(pickupPointsFor(['North gate'])).toEqual(['North gate', 'Front entrance', 'Garage exit'])
})
