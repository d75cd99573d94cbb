import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/common/ChipGroup'
import { DateField } from '@/components/common/DateField'
import { plainDate } from '@/domain/contracts/fields'
import { untilForCount } from '@/domain/rules/series'
import type { Frequency, Repeat } from '@/domain/rules/series'
import type { PlainDate } from '@/domain/rules/time'
import { countOf } from '@/domain/rules/wording'

/** A number of dates follows the first date when that changes; a typed `until` overrides it. */
export type RepeatChoice = { freq: Frequency; count: number; until?: string }

const frequencies = [
  { value: 'once', label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' }
] as const

const presets = {
  weekly: { unit: 'week', counts: [4, 8, 12] },
  monthly: { unit: 'month', counts: [3, 6, 12] }
} as const

export const repeatFrom = (first: PlainDate, { freq, count, until }: RepeatChoice): Repeat => ({
  freq,
  until: until ?? untilForCount(first, freq, count)
})

export const untilProblem = (first: PlainDate, { until }: Repeat): string | undefined =>
  plainDate.safeParse(until).success && until >= first
    ? undefined
    : 'End the repeat on or after its first date.'

type Props = {
  first: PlainDate
  value: RepeatChoice | null
  onChange: (value: RepeatChoice | null) => void
}

function Ending({ first, value, onChange }: Props & { value: RepeatChoice }): ReactElement {
  const repeat = repeatFrom(first, value)
  const { freq, until } = repeat
  const { unit, counts } = presets[freq]
  return (
    <>
      <ChipGroup<number>
        label="How long"
        options={counts.map((count) => ({ value: count, label: countOf(count, unit) }))}
        value={counts.find((count) => untilForCount(first, freq, count) === until)}
        onChange={(count) => onChange({ freq, count })}
      />
      <DateField
        label="Until"
        value={until}
        min={first}
        error={untilProblem(first, repeat)}
        onChange={(typed) => onChange({ ...value, until: typed })}
      />
    </>
  )
}

export function RepeatPicker({ first, value, onChange }: Props): ReactElement {
  return (
    <>
      <ChipGroup
        label="Repeat"
        options={frequencies}
        value={value?.freq ?? 'once'}
        onChange={(freq) =>
          onChange(freq === 'once' ? null : { freq, count: presets[freq].counts[0] })
        }
      />
      {value && <Ending first={first} value={value} onChange={onChange} />}
    </>
  )
}
