import type { ReactElement } from 'react'

import { z } from 'zod'

import { FormField } from '@/components/common/FormField'
import { reason } from '@/domain/contracts/fields'
import type { ServiceRequest } from '@/domain/contracts/requests'
import type { Amenity, Reservation, ReservationMove } from '@/domain/contracts/reservations'
import { lengthOnGrid } from '@/domain/rules/slotChoice'
import type { OpeningHours } from '@/domain/rules/slots'
import type { TimeRange } from '@/domain/rules/time'
import { formatSeats, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { useAccount } from '@/hooks/session'
import { useDayGrid, useSlotChoice } from '@/hooks/slots'
import { goBack } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { rangeLabel } from '@/utils/when'

import { BookingScreen } from './BookingScreen'
import { SlotPicker } from './SlotPicker'
import { staffReason } from './staffReason'
import { Subject } from './Subject'

const ownMove = z.object({ reason })

type Props = {
  item: Reservation | ServiceRequest
  hours: OpeningHours
  amenity?: Amenity
  send: (move: ReservationMove) => Promise<TimeRange>
}

/** The old time is kept until the new one is booked, so nothing is held. */
export function MoveForm({ item, hours, amenity, send }: Props): ReactElement {
  const view = useViewpoint()
  const isStaff = useAccount().user.role === 'staff'
  const { start, end, title } = item
  const { seats, minutes, ...source } =
    item.kind === 'reservation'
      ? {
          of: 'amenities' as const,
          id: item.amenityId,
          seats: item.seats,
          minutes: lengthOnGrid(item, hours)
        }
      : { of: 'services' as const, id: item.serviceId, seats: [], minutes: hours.slotMin }
  const choice = useSlotChoice(hours, { start, minutes, seats }, { keepsTime: true })
  const grid = useDayGrid({ ...source, except: item.id }, choice)
  const form = useSubmit({
    schema: isStaff ? staffReason : ownMove,
    defaults: { reason: '' },
    send: (given) => send({ ...(choice.range as TimeRange), seats: grid.seats, ...given }),
    onDone(moved) {
      toast({ title: `${title} moved`, detail: rangeLabel(moved, view) })
      goBack()
    }
  })
  const isUnchanged =
    choice.range?.start === start && choice.range.end === end && grid.seats.join() === seats.join()
  return (
    <BookingScreen
      form={form}
      choice={choice}
      grid={grid}
      missing={
        isUnchanged
          ? 'Pick a new time'
          : seats.length > 0 && grid.seats.length === 0 && 'Pick the seats'
      }>
      <Subject
        icon={item.icon}
        title={title}
        detail={joinParts(rangeLabel(item, view), formatSeats(seats))}
      />
      <SlotPicker choice={choice} grid={grid} amenity={amenity} />
      {isStaff && (
        <FormField
          form={form}
          name="reason"
          label="Reason"
          icon="chatbubble-outline"
          hint="The resident is told, and sees this."
        />
      )}
    </BookingScreen>
  )
}
