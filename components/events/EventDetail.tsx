import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Facts } from '@/components/common/Facts'
import { Notice } from '@/components/common/Notice'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import { calendarAction } from '@/components/diary/shared'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { closedProblem } from '@/domain/rules/events'
import { countOf, joinParts } from '@/domain/rules/wording'
import { changeSpots } from '@/hooks/events'
import { useHome } from '@/hooks/home'
import { isAway, rangeLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

export function EventDetail({
  event,
  view
}: {
  event: ListedEvent
  view: Viewpoint
}): ReactElement {
  const { id, mySpots, capacity } = event
  const closed = closedProblem(event, view.now)
  const booking = useHome().data?.items.find((item) => item.kind === 'event' && item.refId === id)
  const calendar = booking && calendarAction(booking, view)
  return (
    <>
      <View className="gap-1">
        <Text variant="title">{event.title}</Text>
        <Text tone="muted">
          {joinParts(rangeLabel(event, view), isAway(view) && 'building time')}
        </Text>
        {mySpots > 0 && <Tag label={`You booked ${countOf(mySpots, 'spot')}`} />}
      </View>
      {closed && <Notice message={`${closed} ${event.cancelReason ?? ''}`} />}
      <Facts
        facts={[
          ['Where', event.place],
          ['About', event.description],
          ['Spots left', !closed && `${capacity - event.booked} of ${capacity}`]
        ]}
      />
      {mySpots > 0 && !closed && (
        <View className="gap-2">
          {calendar && (
            <Button
              look="secondary"
              label={calendar.label}
              icon={calendar.icon}
              onPress={calendar.run}
            />
          )}
          <Button
            look="danger"
            label="Cancel booking"
            icon="close-circle-outline"
            onPress={() => changeSpots(id, { from: mySpots, to: 0 })}
          />
        </View>
      )}
    </>
  )
}
