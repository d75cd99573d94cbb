import type { ReactElement } from 'react'

import { ScrollView, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import type { PlainDate } from '@/domain/rules/time'
import { countOf, dayOfMonth, formatLongDate, weekdayName } from '@/domain/rules/wording'
import { useCramped } from '@/hooks/layout'
import { haptics } from '@/lib/device/haptics'

const MAX_DOTS = 3

type Props = {
  days: { date: PlainDate; count?: number }[]
  selected: PlainDate
  onSelect: (date: PlainDate) => void
}

/** Seven days, with a dot for each item where they have a `count`. It scrolls sideways if they do not fit. */
export function DayStrip({ days, selected, onSelect }: Props): ReactElement {
  // Seven 44-point days need the screen's margins on a narrow phone.
  const cramped = useCramped()
  const select = (date: PlainDate): void => {
    haptics.select()
    onSelect(date)
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow"
      className={`grow-0 border-b border-hairline bg-white ${cramped ? '-mx-3' : ''}`}>
      <View role="tablist" className="grow flex-row py-2">
        {days.map(({ date, count }) => {
          const isSelected = date === selected
          const fullness =
            count === undefined
              ? ''
              : `, ${count === 0 ? 'nothing scheduled' : countOf(count, 'item')}`
          return (
            <Touch
              key={date}
              role="tab"
              aria-selected={isSelected}
              aria-label={formatLongDate(date) + fullness}
              onPress={() => select(date)}
              className={`grow items-center rounded-2xl px-1 py-1.5 ${isSelected ? 'bg-slate' : ''}`}>
              <Text variant="caption" tone={isSelected ? 'haze' : 'muted'}>
                {weekdayName(date).slice(0, 3)}
              </Text>
              <Text tone={isSelected ? 'white' : 'slate'} className="font-bold">
                {dayOfMonth(date)}
              </Text>
              <View className="h-1 flex-row gap-0.5">
                {Array.from({ length: Math.min(count ?? 0, MAX_DOTS) }, (_, dot) => (
                  <View
                    key={dot}
                    className={`h-1 w-1 rounded-full ${isSelected ? 'bg-white' : 'bg-slate'}`}
                  />
                ))}
              </View>
            </Touch>
          )
        })}
      </View>
    </ScrollView>
  )
}
