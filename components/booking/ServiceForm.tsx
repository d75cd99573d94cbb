import { useState } from 'react'
import type { ReactElement } from 'react'

import { FormField } from '@/components/common/FormField'
import { Notice } from '@/components/common/Notice'
import { requestInput } from '@/domain/contracts/requests'
import type { Service, ServiceRequest } from '@/domain/contracts/requests'
import { formatMoney } from '@/domain/rules/money'
import { renewalOf } from '@/domain/rules/slotChoice'
import { serviceHours } from '@/domain/rules/slots'
import type { Instant } from '@/domain/rules/time'
import { formatShortDate, joinParts, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { retireCancelled } from '@/hooks/diaryCommands'
import { useSubmit } from '@/hooks/forms'
import { bookService } from '@/hooks/requests'
import { useDayGrid, useSlotChoice } from '@/hooks/slots'
import { goToTab } from '@/lib/navigation'

import { announceBooked } from './announceBooked'
import { BookingScreen } from './BookingScreen'
import { EntryPicker } from './EntryPicker'
import { repeatFrom, RepeatPicker, untilProblem } from './RepeatPicker'
import type { RepeatChoice } from './RepeatPicker'
import { SeriesDates } from './SeriesDates'
import { SlotPicker } from './SlotPicker'
import { Subject } from './Subject'
import { serviceTerms, shortDateOf } from './wording'

type Props = {
  service: Service
  date?: string
  /** An earlier request, whose notes, pet or vehicle, and time are copied. */
  like?: ServiceRequest
  /** A date that its series skipped. */
  fills?: string
  /** Continues its series. */
  renews: boolean
}

export function ServiceForm({ service, date, like, fills, renews }: Props): ReactElement {
  const view = useViewpoint()
  const { series, seriesId } = like ?? {}
  // Fixed on opening, so that a Confirm that is sent again stays the same write.
  const [gap] = useState(series?.skipped.find(({ slotStart }) => slotStart === fills)?.slotStart)
  const renewal =
    renews && series ? { freq: series.freq, ...renewalOf(series, view.now, view.timeZone) } : null

  const choice = useSlotChoice(
    serviceHours(service),
    { date, start: gap ?? renewal?.start ?? like?.start },
    { keepsTime: true }
  )
  const grid = useDayGrid({ of: 'services', id: service.id }, choice)
  const [entryId, setEntryId] = useState(like?.entryId ?? undefined)
  const [repeatChoice, setRepeatChoice] = useState<RepeatChoice | null>(renewal)
  const { date: first, start } = choice.picked
  const repeat = repeatChoice ? repeatFrom(first, repeatChoice) : undefined
  const missing = repeat && untilProblem(first, repeat)

  const form = useSubmit({
    schema: requestInput.pick({ notes: true }),
    defaults: { notes: like?.notes ?? '' },
    send: ({ notes }) =>
      bookService({
        serviceId: service.id,
        slotStart: start as Instant,
        notes,
        entryId: service.forKind ? entryId : undefined,
        repeat,
        fills: gap && seriesId ? { seriesId, slotStart: gap } : undefined,
        renews: renewal && repeat && seriesId ? seriesId : undefined
      }),
    onDone(booked) {
      goToTab('Home')
      if (like?.change?.type === 'cancelled') void retireCancelled(like)
      void announceBooked(booked, view)
    }
  })
  const price =
    service.price > 0 && `${formatMoney(service.price, view)} ${repeat ? 'each' : 'when done'}`
  return (
    <BookingScreen
      form={form}
      choice={choice}
      grid={grid}
      missing={missing}
      terms={joinParts(
        repeat && !missing && `${sentenceCase(repeat.freq)} until ${formatShortDate(repeat.until)}`,
        price
      )}>
      <Subject icon={service.icon} title={service.name} detail={serviceTerms(service, view)} />
      {gap && (
        <Notice
          icon="repeat-outline"
          message={`This takes the place of ${shortDateOf(gap, view)} in your series.`}
        />
      )}
      <SlotPicker choice={choice} grid={grid} />
      {service.forKind && (
        <EntryPicker
          kind={service.forKind}
          species={service.forSpecies}
          value={entryId}
          onChange={setEntryId}
        />
      )}
      {!gap && <RepeatPicker first={first} value={repeatChoice} onChange={setRepeatChoice} />}
      {repeat && !missing && start && grid.fits && (
        <SeriesDates serviceId={service.id} first={start} repeat={repeat} />
      )}
      <FormField form={form} name="notes" label="Notes (optional)" multiline />
    </BookingScreen>
  )
}
