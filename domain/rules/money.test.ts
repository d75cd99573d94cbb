import { expect, test } from 'vitest'

import { formatMoney, totalOf } from './money'

test('a total is price times quantity, plus the fee', () => {
  expect(
    totalOf(
      [
        { price: 1250, qty: 2 },
        { price: 99, qty: 3 }
      ],
      350
    )
  ).toBe(3147)
})

test('minor units follow the currency’s own number of decimals', () => {
  const shown = ['USD', 'JPY', 'KWD'].map((currency) =>
    formatMoney(4250, { currency, locale: 'en-US' })
  )
  expect(shown).toEqual(['$42.50', '¥4,250', 'KWD\u00a04.250'])
})
