import { useState } from 'react'

import { plainDate } from '@/domain/contracts/fields'
import type { Slot } from '@/domain/contracts/slots'
import { firstOpenDate, fitsGrid, sameTimeOn, seatsTakenDuring } from '@/domain/rules/slotChoice'
import { isWithinHorizon, rangeFrom } from '@/domain/rules/slots'
import type { OpeningHours } from '@/domain/rules/slots'
import { dateIn } from '@/domain/rules/time'
import type { Instant, PlainDate, TimeRange } from '@/domain/rules/time'
import type { Viewpoint } from '@/utils/when'

import { useViewpoint } from './clock'
import { useRead } from './queries'
import type { Read } from './queries'

type Picked = { date: PlainDate; start: Instant | null; minutes: number; seats: number[] }

export type SlotChoice = {
  picked: Picked
  range: TimeRange | null
  change: (part: Partial<Omit<Picked, 'date'>>) => void
  showDay: (date: PlainDate) => void
}

export const isBookableDate = (date: string | undefined, view: Viewpoint): date is PlainDate =>
  date !== undefined &&
  plainDate.safeParse(date).success &&
  date >= view.today &&
  isWithinHorizon(date, view.now, view.timeZone)

/**
 * What is picked so far. A first `start` gives the clock time, on `date` if there is one. With
 * `keepsTime` that time follows to another day; without, another day starts afresh.
 */
export function useSlotChoice(
  hours: OpeningHours,
  first: Partial<Picked>,
  { keepsTime }: { keepsTime: boolean }
): SlotChoice {
  const view = useViewpoint()
  const { timeZone, now } = view
  const [picked, setPicked] = useState((): Picked => {
    const { start, minutes = hours.slotMin, seats = [] } = first
    const wanted = first.date ?? (start ? dateIn(start, timeZone) : undefined)
    const date = isBookableDate(wanted, view) ? wanted : firstOpenDate(hours, now, timeZone)
    const thatDay = start && sameTimeOn(date, start, timeZone)
    return { date, minutes, seats, start: thatDay && thatDay >= now ? thatDay : null }
  })
  return {
    picked,
    range: picked.start ? rangeFrom(picked.start, picked.minutes) : null,
    change: (part) => setPicked((last) => ({ ...last, ...part })),
    showDay: (date) =>
      setPicked((last) =>
        date === last.date
          ? last
          : {
              ...last,
              date,
              start: keepsTime && last.start ? sameTimeOn(date, last.start, timeZone) : null
            }
      )
  }
}

export type DayGrid = {
  slots: Read<Slot[]>
  /** Whether the picked range can be booked; undefined until the day has loaded. */
  fits: boolean | undefined
  takenSeats: number[]
  /** The picked seats that are still free. */
  seats: number[]
}

/** The picked day's slots, leaving out the caller's own hold and the booking `except`. */
export function useDayGrid(
  { of, id, except }: { of: 'amenities' | 'services'; id: string; except?: string },
  { picked, range }: SlotChoice
): DayGrid {
  const { timeZone } = useViewpoint()
  const { data, error, dataUpdatedAt, refetch, isPlaceholderData } = useRead(
    `GET /${of}/:id/slots`,
    { params: { id }, query: { date: picked.date, except, ownHold: 'free' } },
    { keep: false, holdPrevious: true, refreshOn: ['catalog.changed'] }
  )
  // The last answer bridges a change of hold, but must not stand in for another day.
  const isOtherDay =
    isPlaceholderData && !data?.items.some(({ start }) => dateIn(start, timeZone) === picked.date)
  const grid = isOtherDay ? undefined : data?.items
  const takenSeats = grid && range ? seatsTakenDuring(grid, range) : []
  return {
    slots: { data: grid, error, dataUpdatedAt, refetch },
    fits: grid && range ? fitsGrid(grid, range) : undefined,
    takenSeats,
    seats: picked.seats.filter((seat) => !takenSeats.includes(seat))
  }
}
