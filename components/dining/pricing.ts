import type { Menu } from '@/domain/contracts/venues'
import type { CartLine } from '@/hooks/cart'

type PricedCartLine = CartLine & { price: number; available: boolean }

/** A dish that has sold out or left the menu since it was added costs nothing, and is marked. */
export const priceLines = (lines: CartLine[], menu: Menu): PricedCartLine[] =>
  lines.map((line) => {
    const dish = menu.dishes.find(({ id, available }) => id === line.itemId && available)
    return { ...line, price: dish?.price ?? 0, available: dish !== undefined }
  })
