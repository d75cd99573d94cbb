import fc from 'fast-check'
import { expect, test } from 'vitest'

import { unfitRequests, unfitReservations } from './catalog'
import { addMinutes } from './time'

const at = (hour: number) => addMinutes('2027-01-07T00:00:00.000Z', hour * 60)
const booking = (from, to, rest = {}) => ({
  start: at(from),
  end: at(to),
  seats: [],
  status: 'requested',
  ...rest
})
const open = { active: true, openHour: 9, closeHour: 24 }

test('a reservation must lie within the hours, unless it has begun', () => {
  const bookings = [booking(7, 9), booking(8.5, 9.5), booking(9, 10), booking(23, 24)]
  const room = { ...open, type: 'room', capacity: 1 }
  expect(unfitReservations(room, bookings, at(8), 'UTC')).toEqual([bookings[1]])
  expect(unfitReservations({ ...room, active: false }, bookings, at(8), 'UTC')).toEqual(
    bookings.slice(1)
  )
})

test('seats must exist, and only in a cinema', () => {
  const bookings = [[], [4], [4, 5]].map((seats) => booking(10, 11, { seats }))
  const unfitSeats = (type) =>
    unfitReservations({ ...open, type, capacity: 4 }, bookings, at(0), 'UTC').map(
      ({ seats }) => seats
    )
  expect(unfitSeats('cinema')).toEqual([[], [4, 5]])
  expect(unfitSeats('room')).toEqual([[4], [4, 5]])
})

test('a full slot keeps its confirmed request, and retiring spares only work in progress', () => {
  const requests = [
    booking(10, 11),
    booking(10, 11, { status: 'confirmed' }),
    booking(11, 12, { status: 'in_progress' })
  ]
  const service = { ...open, jobsPerSlot: 1 }
  expect(unfitRequests(service, requests, at(0), 'UTC')).toEqual([requests[0]])
  expect(unfitRequests({ ...service, active: false }, requests, at(0), 'UTC')).toEqual(
    requests.slice(0, 2)
  )
})

test('what stays never exceeds the jobs per slot, and nothing goes without need', () => {
  const request = fc
    .tuple(fc.integer({ min: 9, max: 14 }), fc.integer({ min: 1, max: 3 }))
    .map(([from, hours]) => booking(from, from + hours))
  fc.assert(
    fc.property(fc.array(request), fc.integer({ min: 1, max: 3 }), (requests, jobsPerSlot) => {
      const unfit = unfitRequests({ ...open, jobsPerSlot }, requests, at(0), 'UTC')
      const kept = requests.filter((each) => !unfit.includes(each))
      const jobsAtStart = ({ start }) =>
        kept.filter((each) => each.start <= start && start < each.end).length
      return (
        kept.every((each) => jobsAtStart(each) <= jobsPerSlot) &&
        unfit.every((each) => jobsAtStart(each) === jobsPerSlot)
      )
    }),
    { seed: 1 }
  )
})
