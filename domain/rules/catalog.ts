import { isUnstarted } from './requestStatus'
import type { RequestStatus } from './requestStatus'
import { amenityCapacity, seatsProblem } from './slots'
import { dateIn, instantAt } from './time'
import type { Instant, TimeRange } from './time'

type Offer = { active: boolean; openHour: number; closeHour: number }

// A booking off a new slot grid still blocks the slots that it overlaps, so it can stay.
function isWithinHours(
  { start, end }: TimeRange,
  { openHour, closeHour }: Offer,
  zone: string
): boolean {
  const date = dateIn(start, zone)
  return (
    start >= instantAt(date, openHour * 60, zone) && end <= instantAt(date, closeHour * 60, zone)
  )
}

/** The reservations that an amenity could not honour as it is given. One that has begun may finish. */
export const unfitReservations = <Each extends TimeRange & { seats: number[] }>(
  amenity: Offer & { type: string; capacity: number },
  reservations: Each[],
  now: Instant,
  zone: string
): Each[] =>
  reservations.filter(
    (each) =>
      each.start > now &&
      (!amenity.active ||
        !isWithinHours(each, amenity, zone) ||
        seatsProblem(each.seats, amenityCapacity(amenity)) !== null)
  )

const claimToSlot: RequestStatus[] = ['in_progress', 'confirmed', 'requested']

/** The open requests that a service could not honour as it is given. In a slot with too many, confirmed ones stay first. */
export function unfitRequests<Each extends TimeRange & { status: RequestStatus }>(
  service: Offer & { jobsPerSlot: number },
  requests: Each[],
  now: Instant,
  zone: string
): Each[] {
  if (!service.active) return requests.filter((each) => isUnstarted(each.status))
  const inOrder = [...requests].sort(
    (a, b) =>
      a.start.localeCompare(b.start) ||
      claimToSlot.indexOf(a.status) - claimToSlot.indexOf(b.status)
  )
  const unfit: Each[] = []
  let running: Each[] = []
  for (const request of inOrder) {
    running = running.filter(({ end }) => end > request.start)
    const fits = running.length < service.jobsPerSlot && isWithinHours(request, service, zone)
    if (fits || request.start <= now || !isUnstarted(request.status)) running.push(request)
    else unfit.push(request)
  }
  return unfit
}
