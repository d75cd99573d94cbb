import { expect, test } from 'vitest'

import { ny } from '@/server/testing/clock'

import { isOverdue } from './queue'

test.each([
  ['request', 'confirmed', '09:14', false],
  ['request', 'confirmed', '09:15', true],
  ['request', 'in_progress', '11:00', false],
  ['valet', 'ready', '11:00', false],
  ['reservation', 'confirmed', '11:00', false]
])('a %s that is %s and due at 09:00 is overdue at %s: %s', (kind, status, time, overdue) => {
  expect(isOverdue({ kind, status, due: ny('01-07 09:00') }, ny(`01-07 ${time}`))).toBe(overdue)
})
