import { expect, test } from 'vitest'

import { isSafeLink, parseMarkdown } from './markdown'

test.each([
  'https://example.com/a?b',
  'HTTP://example.com',
  'mailto:a@example.com',
  'tel:+12025550100'
])('%s is a link', (href) => {
  expect(isSafeLink(href)).toBe(true)
})

test.each([
  'javascript:alert(1)',
  ' JaVaScRiPt:alert(1)//https://a',
  'java&#115;cript:1',
  'x\nhttps://a',
  'data:text/html,a',
  'file:///a',
  '//example.com',
  'concierge://app',
  ''
])('%j is not a link', (href) => {
  expect(isSafeLink(href)).toBe(false)
})

test('nesting too deep for the lexer stays text', () => {
  const source = '>'.repeat(20_000)
  expect(parseMarkdown(source)).toMatchObject([{ type: 'text', text: source }])
})
