import type { Order } from '@/domain/contracts/dining'
import type { Venue } from '@/domain/contracts/venues'
import { formatMoney } from '@/domain/rules/money'
import { isOpenAt } from '@/domain/rules/orders'
import type { OrderMode } from '@/domain/rules/orders'
import { formatHours, joinParts } from '@/domain/rules/wording'
import type { Viewpoint } from '@/utils/when'

export const modeLabels: Record<OrderMode, string> = {
  dine_in: 'Dine in',
  pickup: 'Pickup',
  delivery: 'Delivery'
}

export const listLines = ({ lines }: Order): string =>
  lines.map(({ name, qty }) => (qty > 1 ? `${qty} × ${name}` : name)).join(', ')

export const openingOf = (venue: Venue, view: Viewpoint): string =>
  joinParts(
    isOpenAt(venue, view.now, view.timeZone) ? 'Open' : 'Closed now',
    formatHours(venue, view)
  )

export const termsOf = (venue: Venue, view: Viewpoint): string =>
  `Open ${formatHours(venue, view)}\nDelivery fee ${formatMoney(venue.deliveryFee, view)}`
