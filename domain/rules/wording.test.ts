import { expect, test } from 'vitest'

import { formatMinute } from './wording'

test.each([
  ['en-US', '7:05\u00a0PM'],
  ['en-GB', '19:05'],
  ['es-US', '7:05\u00a0p.m.']
])('a time in %s has no space at which a line can break', (locale, time) => {
  expect(formatMinute(19 * 60 + 5, locale)).toBe(time)
})
