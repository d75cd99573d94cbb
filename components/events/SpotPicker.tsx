import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Stepper } from '@/components/common/Stepper'
import { Text } from '@/components/common/Text'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { mostSpots } from '@/domain/rules/events'
import { countOf } from '@/domain/rules/wording'
import { changeSpots } from '@/hooks/events'
import { go } from '@/lib/navigation'

/** Books spots or changes how many; once that is settled, its button leads on to inviting. */
export function SpotPicker({ event }: { event: ListedEvent }): ReactElement {
  const { id, mySpots } = event
  const [picked, setPicked] = useState(mySpots || 1)
  const max = mostSpots(event)
  if (max === 0) return <Notice message="This event is full. A spot opens if someone cancels." />
  const spots = Math.min(picked, max)
  return (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="label">Your spots</Text>
        <Stepper label="spots" value={spots} onChange={setPicked} min={1} max={max} />
      </View>
      {spots === mySpots ? (
        <Button
          label="Invite neighbours"
          icon="person-add-outline"
          onPress={() => go('InviteToEvent', { id })}
        />
      ) : (
        <Button
          label={`${mySpots ? 'Change to' : 'Book'} ${countOf(spots, 'spot')}`}
          busyLabel="Booking…"
          onPress={() => changeSpots(id, { from: mySpots, to: spots })}
        />
      )}
    </>
  )
}
