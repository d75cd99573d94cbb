import { expect, test } from 'vitest'

import { datesToOffer, historyReason, historyScore, rank, summarise } from './recommendations'
import { NEW_YORK } from './testing'
import { addDays, instantAt } from './time'

const visit = (date, hour = 16) => ({
  start: instantAt(date, hour * 60, NEW_YORK),
  durationMin: 60,
  seats: []
})
const saturdays = (count) =>
  Array.from({ length: count }, (_, week) => visit(addDays('2027-01-02', -7 * week)))
const NOW = visit('2027-02-01').start
const verb = { present: 'book', past: 'booked' }

test('the score is frequency times a recency that halves in 30 days', () => {
  expect(historyScore(summarise(saturdays(6), NEW_YORK), NOW)).toBe(3)
})

test('the habit is the commonest weekday at its commonest time', () => {
  const history = summarise(
    [
      visit('2027-01-05', 9),
      visit('2027-01-03', 9),
      visit('2027-01-02', 20),
      ...saturdays(3).slice(1)
    ],
    NEW_YORK
  )
  expect(history.habit).toMatchObject({ weekday: 6, minute: 16 * 60 })
})

test('a reason claims no more than the history shows', () => {
  const reason = (uses, today) => historyReason(summarise(uses, NEW_YORK), verb, today)
  expect(reason(saturdays(5), '2027-01-06')).toBe('You book it most Saturdays')
  expect(reason(saturdays(5), '2027-03-01')).toBe('You usually book it for Saturdays')
  expect(reason(saturdays(2), '2027-01-06')).toBe('You have booked it 2 times')
})

test('a dog service suits only a household with a dog, and outranks what is merely popular', () => {
  const grooming = { needs: { kind: 'pet', species: 'Dog' }, popularity: 0 }
  const household = (species) => ({
    history: null,
    topPopularity: 9,
    things: [{ id: '1', kind: 'pet', name: 'Biscuit', species }]
  })
  expect(rank(grooming, household('Cat'), NOW)).toBeNull()
  expect(rank(grooming, household('dog'), NOW)).toMatchObject({ basis: 'household', score: 1 })
  expect(rank({ needs: null, popularity: 9 }, household('dog'), NOW)).toMatchObject({
    basis: 'popular',
    score: 0.25
  })
})

test('the usual weekday is offered before any other day', () => {
  expect([...datesToOffer(6, '2027-01-06')].slice(0, 4)).toEqual([
    '2027-01-09',
    '2027-01-16',
    '2027-01-23',
    '2027-01-07'
  ])
})
