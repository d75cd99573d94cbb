import { useEffect, useState } from 'react'

import type { Reservation, ReservationDetails } from '@/domain/contracts/reservations'
import type { TimeRange } from '@/domain/rules/time'
import { isRefusal } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { reportFailure } from '@/lib/command'

import { reserve } from './reservations'

type Keeper = {
  /** Holds the range in place of the one before. */
  take: (range: TimeRange) => Promise<void>
  release: () => Promise<void>
  /** Confirms the hold, or books outright where there is none. */
  confirm: (booking: TimeRange & ReservationDetails) => Promise<Reservation>
}
export type Hold = Keeper & { held: Reservation | null }

const ignore = (): void => {}

function holdKeeper(amenityId: string, onChange: (held: Reservation | null) => void): Keeper {
  let held: Reservation | null = null
  // A Confirm that got no answer may have made it a booking, which leaving must not cancel.
  let mayBeBooked = false
  let latest: Promise<unknown> = Promise.resolve()

  /** One call at a time, so that the server holds what was picked last. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = latest.then(work)
    latest = result.catch(ignore)
    return result
  }
  function keep(next: Reservation | null): void {
    held = next
    mayBeBooked = false
    onChange(next)
  }
  async function release(): Promise<void> {
    if (!held) return
    // If this fails, the hold runs out by itself.
    if (!mayBeBooked)
      await request('POST /reservations/:id/cancel', { params: { id: held.id } }).catch(ignore)
    keep(null)
  }
  async function take(range: TimeRange): Promise<void> {
    try {
      keep(await reserve({ amenityId, ...range }))
    } catch (error) {
      reportFailure(error)
      await release()
      void refresh()
    }
  }
  async function confirm({
    start,
    end,
    ...body
  }: TimeRange & ReservationDetails): Promise<Reservation> {
    if (!held) return reserve({ amenityId, start, end, ...body, confirm: true })
    mayBeBooked = true
    try {
      return await request('POST /reservations/:id/confirm', { params: { id: held.id }, body })
    } catch (error) {
      mayBeBooked = !isRefusal(error)
      throw error
    }
  }
  return {
    take: (range) => inTurn(() => take(range)),
    release: () => inTurn(release),
    confirm: (booking) => inTurn(() => confirm(booking))
  }
}

/** Keeps `range` held while the screen is open, and lets it go on leaving. */
export function useHold(amenityId: string, range: TimeRange | null): Hold {
  const [held, setHeld] = useState<Reservation | null>(null)
  const [keeper] = useState(() => holdKeeper(amenityId, setHeld))
  const { start, end } = range ?? {}
  useEffect(
    () => void (start && end ? keeper.take({ start, end }) : keeper.release()),
    [keeper, start, end]
  )
  useEffect(() => () => void keeper.release(), [keeper])
  return { ...keeper, held }
}
