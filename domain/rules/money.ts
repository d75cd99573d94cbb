import { memory } from './memory'

type PricedLine = { price: number; qty: number }

/** All amounts are integer minor units. */
export const totalOf = (lines: PricedLine[], fee = 0): number =>
  Math.round(lines.reduce((sum, line) => sum + line.price * line.qty, fee))

const formats = memory<Intl.NumberFormat>()
const formatOf = (locale: string, currency: string): Intl.NumberFormat =>
  formats(locale + currency, () => new Intl.NumberFormat(locale, { style: 'currency', currency }))

export const currencyDecimals = (currency: string): number =>
  formatOf('en', currency).resolvedOptions().maximumFractionDigits ?? 2

export const formatMoney = (
  amount: number,
  { currency, locale }: { currency: string; locale: string }
): string => formatOf(locale, currency).format(amount / 10 ** currencyDecimals(currency))
