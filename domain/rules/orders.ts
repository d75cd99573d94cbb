import { daySlots } from './slots'
import { addMinutes, dateIn, daysBetween, instantAt, wallClock } from './time'
import type { Instant, PlainDate } from './time'
import { formatHours } from './wording'
import type { Hours, Place } from './wording'

export const orderModes = ['dine_in', 'pickup', 'delivery'] as const
export const orderStatuses = ['placed', 'preparing', 'ready', 'delivered', 'cancelled'] as const
export const orderPayments = ['card_pending', 'paid', 'unit_charge', 'failed'] as const
export type OrderMode = (typeof orderModes)[number]
export type OrderStatus = (typeof orderStatuses)[number]
type OrderPayment = (typeof orderPayments)[number]

export const PAY_WITHIN_MINUTES = 10
export const PREP_MINUTES = 20
export const PRE_ORDER_DAYS = 7
export const MAX_QUANTITY = 20
const TIME_STEP_MINUTES = 15

/** The steps that the kitchen may take next. Cancelling is apart, since it needs a reason. */
export const nextOrderStatuses: Record<OrderStatus, OrderStatus[]> = {
  placed: ['preparing'],
  preparing: ['ready'],
  ready: ['delivered'],
  delivered: [],
  cancelled: []
}

export const awaitsPayment = (order: { status: OrderStatus; payment: OrderPayment }): boolean =>
  order.status === 'placed' && (order.payment === 'card_pending' || order.payment === 'failed')

export const mayChargeUnit = (role: string): boolean => role === 'resident' || role === 'tenant'

export const feeFor = (mode: OrderMode | undefined, venue: { deliveryFee: number }): number =>
  mode === 'delivery' ? venue.deliveryFee : 0

export function isOpenAt(venue: Hours, instant: Instant, zone: string): boolean {
  const date = dateIn(instant, zone)
  return (
    instant >= instantAt(date, venue.openHour * 60, zone) &&
    instant < instantAt(date, venue.closeHour * 60, zone)
  )
}

export const soonestTime = (now: Instant): Instant => addMinutes(now, PREP_MINUTES)

/** Why the venue cannot have an order ready then, or null. No time means as soon as possible. */
export function orderTimeProblem(
  venue: Hours & { name: string },
  forTime: Instant | undefined,
  now: Instant,
  place: Place
): string | null {
  const { timeZone } = place
  if (forTime && forTime < soonestTime(now))
    return `The kitchen needs ${PREP_MINUTES} minutes. Choose a later time.`
  if (forTime && daysBetween(dateIn(now, timeZone), dateIn(forTime, timeZone)) > PRE_ORDER_DAYS)
    return `You can order up to ${PRE_ORDER_DAYS} days ahead.`
  const mustBeOpen = forTime ? [forTime] : [now, soonestTime(now)]
  return mustBeOpen.every((instant) => isOpenAt(venue, instant, timeZone))
    ? null
    : `${venue.name} serves from ${formatHours(venue, place)}. Choose another time.`
}

/** The times to offer. The first is far enough off to stay valid while the cart is filled. */
export const orderTimes = (venue: Hours, date: PlainDate, now: Instant, zone: string): Instant[] =>
  daySlots({ ...venue, slotMin: TIME_STEP_MINUTES }, date, zone)
    .map(({ start }) => start)
    .filter((start) => start >= addMinutes(now, 2 * PREP_MINUTES))

/** "Dinner delivery" */
export function orderTitle(mode: OrderMode, forTime: Instant, zone: string): string {
  const hour = wallClock(forTime, zone).minute / 60
  const meal = hour < 4 || hour >= 16 ? 'Dinner' : hour < 11 ? 'Breakfast' : 'Lunch'
  return mode === 'dine_in' ? `${meal} to dine in` : `${meal} ${mode}`
}

/** The dearest dish stands for its order among the recommendations, so that sides do not crowd them. */
export const mainDishOf = <Line extends { price: number }>(lines: Line[]): Line =>
  lines.reduce((main, line) => (line.price > main.price ? line : main))

const handOver: Record<OrderMode, { ready: string; delivered: string }> = {
  dine_in: { ready: 'ready to serve', delivered: 'served' },
  pickup: { ready: 'ready for pickup', delivered: 'picked up' },
  delivery: { ready: 'on its way', delivered: 'delivered' }
}

/** Completes "Your order is …". */
export function progressOf({ status, mode }: { status: OrderStatus; mode: OrderMode }): string {
  if (status === 'ready' || status === 'delivered') return handOver[mode][status]
  return status === 'preparing' ? 'being prepared' : status
}
