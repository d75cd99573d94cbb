type PricedLine = { price: number; qty: number }

/** All amounts are integer minor units. */
export const totalOf = (lines: PricedLine[], fee = 0): number =>
  Math.round(lines.reduce((sum, line) => sum + line.price * line.qty, fee))

export const currencyDecimals = (currency: string): number =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits ?? 2

export const formatMoney = (
  amount: number,
  { currency, locale }: { currency: string; locale: string }
): string =>
  new Intl.NumberFormat(locale, { style: 'currency', currency }).format(
    amount / 10 ** currencyDecimals(currency)
  )
