import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { DateField } from '@/components/common/DateField'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { DayStrip } from '@/components/diary/DayStrip'
import { BOOKING_HORIZON_DAYS } from '@/domain/rules/slots'
import { addDays, daysBetween } from '@/domain/rules/time'
import type { PlainDate } from '@/domain/rules/time'
import { formatTime, monthName } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { isBookableDate } from '@/hooks/slots'
import { isAway } from '@/utils/when'

const WEEK = 7

type Props = { date: PlainDate; onChange: (date: PlainDate) => void }

/** A week at a time, and a date field for anything further off. */
export function DayPicker({ date, onChange }: Props): ReactElement {
  const view = useViewpoint()
  // Null while the field is hidden. A browser reports half-typed dates, which must not move the day.
  const [typed, setTyped] = useState<string | null>(null)
  const { today } = view
  const last = addDays(today, BOOKING_HORIZON_DAYS)
  const first = addDays(today, Math.max(0, Math.floor(daysBetween(today, date) / WEEK)) * WEEK)
  const days = Array.from({ length: WEEK }, (_, index) => ({ date: addDays(first, index) })).filter(
    (day) => day.date <= last
  )

  function pick(day: PlainDate): void {
    setTyped(null)
    onChange(day > last ? last : day)
  }
  function type(day: string): void {
    setTyped(day)
    if (isBookableDate(day, view)) onChange(day)
  }
  return (
    <View className="-mt-1">
      <View className="-mb-1 -mr-2 flex-row items-center">
        <Text variant="strong" className="flex-1">
          {monthName(date)} {date.slice(0, 4)}
        </Text>
        <IconButton
          icon="calendar-outline"
          label="Choose a date"
          onPress={() => setTyped(typed === null ? date : null)}
        />
        <IconButton
          icon="chevron-back"
          label="Previous week"
          disabled={first === today}
          onPress={() => pick(addDays(date, -WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          disabled={addDays(first, WEEK) > last}
          onPress={() => pick(addDays(date, WEEK))}
        />
      </View>
      {typed !== null && (
        <DateField
          label="Date"
          value={typed}
          min={today}
          max={last}
          onChange={type}
          error={
            isBookableDate(typed, view)
              ? undefined
              : `Choose a day within the next ${BOOKING_HORIZON_DAYS} days.`
          }
        />
      )}
      <DayStrip days={days} selected={date} onSelect={pick} />
      {isAway(view) && (
        <Text variant="detail" className="pt-2">
          Shown in building time, where it is {formatTime(view.now, view)}
        </Text>
      )}
    </View>
  )
}
