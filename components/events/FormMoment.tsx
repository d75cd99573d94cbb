import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import type { FieldValues, Path } from 'react-hook-form'

import { DateField } from '@/components/common/DateField'
import { useBinding } from '@/components/common/FormField'
import { plainDate } from '@/domain/contracts/fields'
import { instantAt, toInstant, wallClock } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import type { Form } from '@/hooks/forms'

type Parts = { date: string; time: string }

function partsOf(instant: Instant, zone: string): Parts {
  const { date, minute } = wallClock(instant, zone)
  return { date, time: toInstant(minute * 60_000).slice(11, 16) }
}

function instantOf({ date, time }: Parts, zone: string): Instant {
  const [hour = 0, minute = 0] = time.split(':').map(Number)
  return time && plainDate.safeParse(date).success ? instantAt(date, hour * 60 + minute, zone) : ''
}

type Props<Values extends FieldValues, Parsed> = {
  form: Form<Values, Parsed>
  name: Path<Values>
  /** Begins both labels: "Starts on", "Starts at". */
  label: string
  onPick?: (instant: Instant) => void
}

/** An instant, entered as a date and a time in the building's zone. It is empty while either is. */
export function FormMoment<Values extends FieldValues, Parsed>({
  label,
  onPick,
  ...bound
}: Props<Values, Parsed>): ReactElement {
  const { timeZone } = useViewpoint()
  const { value, onChange, error } = useBinding(bound)
  const [typed, setTyped] = useState<Parts>({ date: '', time: '' })
  const parts = value && value !== instantOf(typed, timeZone) ? partsOf(value, timeZone) : typed

  function pick(part: Partial<Parts>): void {
    const next = { ...parts, ...part }
    const instant = instantOf(next, timeZone)
    setTyped(next)
    onChange(instant)
    if (instant) onPick?.(instant)
  }

  return (
    <View className="gap-4">
      <DateField label={`${label} on`} value={parts.date} onChange={(date) => pick({ date })} />
      <DateField
        label={`${label} at`}
        mode="time"
        value={parts.time}
        onChange={(time) => pick({ time })}
        error={error && !value ? 'Choose a date and a time.' : error}
      />
    </View>
  )
}
