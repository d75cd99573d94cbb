import type { ReactElement } from 'react'

import { Field } from '@/components/common/Field'
import { FormChips, FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { MomentField, momentIn, toMoment } from '@/components/common/MomentField'
import { eventInput } from '@/domain/contracts/eventBookings'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { eventKindLabels, eventKinds } from '@/domain/rules/events'
import { addDays, addMinutes, instantAt, minutesBetween } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import { saveEvent } from '@/hooks/events'
import { useSubmit } from '@/hooks/forms'
import { goBackTo } from '@/lib/navigation'

const kinds = eventKinds.map((value) => ({ value, label: eventKindLabels[value] }))

export function EventForm({ event }: { event?: ListedEvent }): ReactElement {
  const { today, timeZone } = useViewpoint()
  const evening = instantAt(addDays(today, 1), 18 * 60, timeZone)
  const blank = {
    title: '',
    kind: 'inhouse' as const,
    place: '',
    description: '',
    capacity: 20,
    start: evening,
    end: addMinutes(evening, 120)
  }
  const initial = event ?? blank
  const moment = momentIn(timeZone)
  const form = useSubmit({
    schema: eventInput.extend({ start: moment, end: moment }),
    defaults: {
      ...initial,
      start: toMoment(initial.start, timeZone),
      end: toMoment(initial.end, timeZone),
      reason: ''
    },
    send: (values) => saveEvent(event?.id, values),
    onDone: () => goBackTo('DeskEvents')
  })
  const capacity = useBinding({ form, name: 'capacity' })
  const start = useBinding({ form, name: 'start' })
  const end = useBinding({ form, name: 'end' })

  /** The end moves with the start. */
  function moveStart(typed: string): void {
    const [from, to, moved] = [start.value, end.value, typed].map(
      (each) => moment.safeParse(each).data
    )
    start.onChange(typed)
    if (from && to && moved && from < to)
      end.onChange(toMoment(addMinutes(moved, minutesBetween(from, to)), timeZone))
  }

  return (
    <FormScreen form={form}>
      <FormField form={form} name="title" label="Title" />
      <FormChips form={form} name="kind" label="Kind" options={kinds} />
      <FormField form={form} name="place" label="Where (optional)" icon="location-outline" />
      <MomentField label="Start" min={today} {...start} onChange={moveStart} />
      <MomentField label="End" min={today} {...end} />
      <Field
        label="Spots"
        icon="people-outline"
        inputMode="numeric"
        maxLength={5}
        value={String(capacity.value || '')}
        onChangeText={(typed) => capacity.onChange(Number(typed.replace(/\D/g, '')))}
        error={capacity.error}
      />
      <FormField form={form} name="description" label="About (optional)" multiline />
      {event && event.booked > 0 && (
        <FormField
          form={form}
          name="reason"
          label="Reason for a new time or place"
          hint="Sent to everyone who has booked."
        />
      )}
    </FormScreen>
  )
}
