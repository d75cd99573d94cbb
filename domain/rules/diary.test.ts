import fc from 'fast-check'
import { expect, test } from 'vitest'

import { arrangeDiary, phaseOf, sectionOf } from './diary'
import { anyInstant, anyZone, NEW_YORK } from './testing'
import { addMinutes, dateIn, dayRange, instantAt } from './time'

const at = (day, hour) => instantAt(`2027-01-${day}`, hour * 60, NEW_YORK)
const item = (start, end, extra = {}) => ({
  id: 'a',
  status: 'confirmed',
  start,
  end,
  timing: 'timed',
  open: false,
  change: null,
  ...extra
})

test('a booking passes from upcoming to now to past, and leaves at midnight', () => {
  const room = item(at('07', 10), at('07', 11))
  expect([9, 10, 10.5, 11].map((hour) => phaseOf(room, at('07', hour)))).toEqual([
    'upcoming',
    'now',
    'now',
    'past'
  ])
  expect([at('07', 23.5), at('08', 0)].map((now) => sectionOf(room, now, NEW_YORK))).toEqual([
    '2027-01-07',
    'gone'
  ])
})

test('what crosses midnight moves to the new day, but what ends at midnight does not', () => {
  expect(sectionOf(item(at('07', 22), at('08', 2)), at('08', 1), NEW_YORK)).toBe('2027-01-08')
  expect(sectionOf(item(at('07', 22), at('08', 0)), at('08', 1), NEW_YORK)).toBe('gone')
})

test('an open request and an unseen change carry forward', () => {
  const request = item(at('07', 9), at('07', 10), { open: true })
  expect([sectionOf(request, at('20', 9), NEW_YORK), phaseOf(request, at('20', 9))]).toEqual([
    '2027-01-20',
    'overdue'
  ])
  expect(sectionOf(item(at('07', 9), at('07', 10), { change: {} }), at('20', 9), NEW_YORK)).toBe(
    '2027-01-20'
  )
})

test('every item lands in exactly one section, unless it was over before today', () => {
  const anyShape = fc.record({
    offset: fc.integer({ min: -5000, max: 15_000 }),
    length: fc.option(fc.integer({ min: 1, max: 4000 })),
    timing: fc.constantFrom('timed', 'timed', 'allDay', 'waiting'),
    open: fc.boolean(),
    change: fc.constantFrom(null, null, {})
  })
  fc.assert(
    fc.property(anyInstant, anyZone, fc.array(anyShape), (now, zone, shapes) => {
      const items = shapes.map(({ offset, length, ...rest }, index) =>
        item(addMinutes(now, offset), length && addMinutes(now, offset + length), {
          ...rest,
          id: `${index}`
        })
      )
      const { waiting, days, later } = arrangeDiary(items, now, zone)
      const listed = [...waiting, ...days.flatMap((day) => day.items), ...later]
      const midnight = dayRange(dateIn(now, zone), zone).start
      for (const each of items) {
        const isOver =
          each.timing !== 'waiting' &&
          !each.open &&
          !each.change &&
          (each.end ? each.end <= midnight : each.start < midnight)
        expect(listed.filter(({ id }) => id === each.id)).toHaveLength(isOver ? 0 : 1)
      }
    })
  )
})
