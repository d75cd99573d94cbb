import type { OfferedSlot, Slot } from '@/domain/contracts/slots'
import { comingWeekdays } from '@/domain/rules/recommendations'
import type { Habit } from '@/domain/rules/recommendations'
import {
  BOOKING_HORIZON_DAYS,
  daySlots,
  isWithinHorizon,
  pickSeats,
  placesLeft,
  rangeFrom,
  rangeProblem,
  takenSeats
} from '@/domain/rules/slots'
import type { Capacity, Occupant, OpeningHours } from '@/domain/rules/slots'
import {
  dateIn,
  dayRange,
  instantAt,
  minutesBetween,
  overlaps,
  wallClock
} from '@/domain/rules/time'
import type { PlainDate, TimeRange } from '@/domain/rules/time'
import { remember } from '@/server/core/context'
import type { ActorContext, Context } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'

export type Booking = Occupant & { id: string; userId: string }

/** An amenity or a service, as far as finding room in it goes. */
export type Bookable = {
  id: string
  version: number
  hours: OpeningHours
  capacity: Capacity
  bookingsOn: (ctx: Context, day: TimeRange) => Promise<Booking[]>
}

type Day = { slots: TimeRange[]; bookings: Booking[] }

// The version rises with every booking, so a remembered day is never stale.
const dayOf = (ctx: Context, bookable: Bookable, date: PlainDate): Promise<Day> =>
  remember(ctx, `day ${bookable.id} ${bookable.version} ${date}`, async () => ({
    slots: daySlots(bookable.hours, date, ctx.building.timeZone),
    bookings: await bookable.bookingsOn(ctx, dayRange(date, ctx.building.timeZone))
  }))

const without = (bookings: Booking[], id: string | undefined): Booking[] =>
  id ? bookings.filter((each) => each.id !== id) : bookings

export async function dayGrid(
  ctx: ActorContext,
  bookable: Bookable,
  { date, except, ownHold }: { date: PlainDate; except?: string; ownHold?: 'free' }
): Promise<Slot[]> {
  const day = await dayOf(ctx, bookable, date)
  const bookings = without(day.bookings, except).filter(
    (each) => !(ownHold && each.holdUntil && each.userId === ctx.actor.id)
  )
  const isOpen = isWithinHorizon(date, ctx.now, ctx.building.timeZone)
  return day.slots.map((slot) => ({
    start: slot.start,
    end: slot.end,
    free:
      isOpen && slot.start >= ctx.now && placesLeft(bookable.capacity, bookings, slot, ctx.now) > 0,
    takenSeats: bookable.capacity.seated ? takenSeats(bookings, slot, ctx.now) : undefined
  }))
}

const bookingsAround = async (
  ctx: Context,
  bookable: Bookable,
  range: TimeRange
): Promise<Booking[]> =>
  (await dayOf(ctx, bookable, dateIn(range.start, ctx.building.timeZone))).bookings

export const hasRoom = async (
  ctx: Context,
  bookable: Bookable,
  range: TimeRange,
  except?: string
): Promise<boolean> =>
  placesLeft(
    bookable.capacity,
    without(await bookingsAround(ctx, bookable, range), except),
    range,
    ctx.now
  ) > 0

/** The first of the dates on which the habit's time can be booked and `suits` the user. */
export async function firstFreeSlot(
  ctx: Context,
  bookable: Bookable,
  habit: Omit<Habit, 'weekday'>,
  dates: Iterable<PlainDate>,
  suits: (range: TimeRange) => boolean
): Promise<OfferedSlot | null> {
  const { timeZone } = ctx.building
  const { capacity } = bookable
  for (const date of dates) {
    const range = rangeFrom(instantAt(date, habit.minute, timeZone), habit.durationMin)
    if (!suits(range) || rangeProblem(range, bookable.hours, ctx.now, timeZone)) continue
    const { bookings } = await dayOf(ctx, bookable, date)
    if (placesLeft(capacity, bookings, range, ctx.now) === 0) continue
    const seats = capacity.seated
      ? pickSeats(habit.seats, takenSeats(bookings, range, ctx.now), capacity.places)
      : []
    if (seats) return { ...range, seats }
  }
  return null
}

const hasBooked = async (
  ctx: ActorContext,
  bookable: Bookable,
  range: TimeRange
): Promise<boolean> =>
  (await bookingsAround(ctx, bookable, range)).some(
    (each) => each.userId === ctx.actor.id && !each.holdUntil && overlaps(each, range)
  )

/** The next free slot on an earlier booking's weekday and time that the caller has not booked. */
export async function slotAgain(
  ctx: ActorContext,
  bookable: Bookable,
  earlier: TimeRange & { seats: number[]; status: string }
): Promise<OfferedSlot> {
  const { timeZone } = ctx.building
  const { weekday, minute } = wallClock(earlier.start, timeZone)
  const dates = comingWeekdays(
    weekday,
    dateIn(ctx.now, timeZone),
    Math.ceil(BOOKING_HORIZON_DAYS / 7)
  )
  const habit = {
    minute,
    durationMin: minutesBetween(earlier.start, earlier.end),
    seats: earlier.seats
  }
  const suits = (range: TimeRange): boolean =>
    earlier.status === 'cancelled' || range.start > earlier.start
  for (const date of dates) {
    const slot = await firstFreeSlot(ctx, bookable, habit, [date], suits)
    if (slot && !(await hasBooked(ctx, bookable, slot))) return slot
  }
  throw new Refusal('slot_taken', 'That weekday and time is no longer free. Pick another time.')
}
