import type { ReactElement } from 'react'

import { FormField, useBinding } from '@/components/common/FormField'
import { reservationDetails } from '@/domain/contracts/reservations'
import type { Amenity, Reservation } from '@/domain/contracts/reservations'
import { formatMoney, totalOf } from '@/domain/rules/money'
import { lengthOnGrid } from '@/domain/rules/slotChoice'
import { amenityCapacity } from '@/domain/rules/slots'
import type { TimeRange } from '@/domain/rules/time'
import { formatSeats, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { retireCancelled } from '@/hooks/diaryCommands'
import { useSubmit } from '@/hooks/forms'
import { useHold } from '@/hooks/hold'
import { useDayGrid, useSlotChoice } from '@/hooks/slots'
import { goToTab } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { rangeLabel } from '@/utils/when'

import { BookingScreen } from './BookingScreen'
import { Catering } from './Catering'
import { SlotPicker } from './SlotPicker'
import { Subject } from './Subject'
import { amenityTerms } from './wording'

type Props = {
  amenity: Amenity
  date?: string
  /** An earlier booking, whose length, seats and notes are copied. */
  like?: Reservation
}

export function AmenityForm({ amenity, date, like }: Props): ReactElement {
  const view = useViewpoint()
  const { seated } = amenityCapacity(amenity)
  const choice = useSlotChoice(
    amenity,
    {
      date,
      minutes: like && lengthOnGrid(like, amenity),
      seats: like?.seats.filter((seat) => seated && seat <= amenity.capacity)
    },
    { keepsTime: false }
  )
  const hold = useHold(amenity.id, seated ? null : choice.range)
  const grid = useDayGrid({ of: 'amenities', id: amenity.id }, choice)
  const form = useSubmit({
    schema: reservationDetails.omit({ seats: true }),
    defaults: { notes: like?.notes ?? '', cateringItems: [] },
    send: (details) =>
      hold.confirm({ ...(choice.range as TimeRange), ...details, seats: grid.seats }),
    onDone(made) {
      toast({
        title: `${made.title} booked`,
        detail: joinParts(rangeLabel(made, view), formatSeats(made.seats))
      })
      goToTab('Home')
      if (like?.change?.type === 'cancelled') void retireCancelled(like)
    }
  })
  const catering = useBinding({ form, name: 'cateringItems' })
  const lines: { id: string; qty: number }[] = catering.value
  const total = totalOf(
    lines.map(({ id, qty }) => ({
      qty,
      price: amenity.catering.find((option) => option.id === id)?.price ?? 0
    }))
  )
  return (
    <BookingScreen
      form={form}
      choice={choice}
      grid={grid}
      hold={hold}
      missing={seated && grid.seats.length === 0 && 'Pick your seats'}
      terms={lines.length > 0 && `Catering ${formatMoney(total, view)}`}>
      <Subject icon={amenity.icon} title={amenity.name} detail={amenityTerms(amenity, view)} />
      <SlotPicker choice={choice} grid={grid} amenity={amenity} />
      {amenity.catering.length > 0 && (
        <Catering options={amenity.catering} value={lines} onChange={catering.onChange} />
      )}
      <FormField form={form} name="notes" label="Notes (optional)" multiline />
    </BookingScreen>
  )
}
