import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Cells } from '@/components/booking/Cells'
import type { Cell } from '@/components/booking/Cells'
import { ChipGroup } from '@/components/common/ChipGroup'
import { Labelled } from '@/components/common/Labelled'
import { Notice } from '@/components/common/Notice'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import type { Venue } from '@/domain/contracts/venues'
import { orderTimeProblem, orderTimes, PRE_ORDER_DAYS, PREP_MINUTES } from '@/domain/rules/orders'
import { addDays, dateIn } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { formatHours, formatTime } from '@/domain/rules/wording'
import { answer } from '@/hooks/cart'
import type { Cart } from '@/hooks/cart'
import { useViewpoint } from '@/hooks/clock'
import { useTimeColumns } from '@/hooks/layout'
import { dayLabel, isAway } from '@/utils/when'

export function TimeStep({ venue, chosen }: { venue: Venue; chosen: Cart['time'] }): ReactElement {
  const view = useViewpoint()
  const { now, today, timeZone } = view
  const [picked, setPicked] = useState(
    chosen && chosen !== 'soonest' ? dateIn(chosen, timeZone) : today
  )
  const days = Array.from({ length: PRE_ORDER_DAYS + 1 }, (_, ahead) => addDays(today, ahead))
    .map((date) => ({ date, times: orderTimes(venue, date, now, timeZone) }))
    .filter(({ times }) => times.length > 0)
  const day = days.find(({ date }) => date === picked) ?? days[0]
  const columns = useTimeColumns()
  function cellOf(time: Instant): Cell {
    const label = formatTime(time, view)
    return {
      label,
      spokenLabel: label,
      look: time === chosen ? 'chosen' : 'free',
      onPress: () => answer({ time })
    }
  }
  return (
    <Screen>
      <View className="gap-1">
        <Text variant="section">When?</Text>
        {orderTimeProblem(venue, undefined, now, view) ? (
          <Notice
            icon="time-outline"
            message={`${venue.name} serves from ${formatHours(venue, view)}. You can pre-order.`}
          />
        ) : (
          <Row
            icon="flash-outline"
            title="As soon as possible"
            detail={`About ${PREP_MINUTES} minutes`}
            tag={chosen === 'soonest' ? 'Chosen' : undefined}
            onPress={() => answer({ time: 'soonest' })}
          />
        )}
      </View>
      <ChipGroup
        label="Pre-order for"
        options={days.map(({ date }) => ({ value: date, label: dayLabel(date, view) }))}
        value={day?.date}
        onChange={setPicked}
      />
      <Labelled label={isAway(view) ? 'Time at the building' : 'Time'}>
        <Cells label="Time" role="radio" columns={columns} cells={(day?.times ?? []).map(cellOf)} />
      </Labelled>
    </Screen>
  )
}
