import type { ReactElement } from 'react'

import { z } from 'zod'

import { DateField } from '@/components/common/DateField'
import { plainDate } from '@/domain/contracts/fields'
import { minuteOf, timeOf } from '@/domain/rules/grants'
import { instantAt, wallClock } from '@/domain/rules/time'
import type { Instant, PlainDate } from '@/domain/rules/time'

// A moment is `YYYY-MM-DD HH:mm` on the building's clock; either half is empty while it is typed.
const halvesOf = (moment: string): [string, string] => moment.split(' ') as [string, string]

export function toMoment(instant: Instant, zone: string): string {
  const { date, minute } = wallClock(instant, zone)
  return `${date} ${timeOf(minute)}`
}

export const momentIn = (zone: string): z.ZodType<Instant, string> =>
  z
    .string()
    .transform(halvesOf)
    .refine(
      ([date, time]) => plainDate.safeParse(date).success && time !== '',
      'Give a day and a time.'
    )
    .transform(([date, time]) => instantAt(date, minuteOf(time), zone))

type Props = {
  label: string
  value: string
  onChange: (moment: string) => void
  min: PlainDate
  error?: string
}

export function MomentField({ label, value, onChange, min, error }: Props): ReactElement {
  const [date, time] = halvesOf(value)
  // Stacked, since the calendar that opens under a field on iOS needs the full width.
  return (
    <>
      <DateField
        label={`${label} day`}
        value={date}
        min={min}
        onChange={(day) => onChange(`${day} ${time}`)}
      />
      <DateField
        label={`${label} time`}
        mode="time"
        value={time}
        error={error}
        onChange={(clock) => onChange(`${date} ${clock}`)}
      />
    </>
  )
}
