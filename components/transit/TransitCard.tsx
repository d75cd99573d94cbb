import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { PermissionDenied } from '@/components/common/PermissionDenied'
import { Loaded } from '@/components/common/ReadState'
import { Text } from '@/components/common/Text'
import { usePermission } from '@/hooks/permissions'
import { useDepartures } from '@/hooks/transit'

import { Departures } from './Departures'

export function TransitCard(): ReactElement {
  const location = usePermission('location')
  const read = useDepartures(location.state)
  const hasTimetable = read.data?.timetable === 'current'
  return (
    <View className="gap-2">
      <Text variant="section">Transit</Text>
      <Loaded read={read}>{(board) => <Departures board={board} />}</Loaded>
      {hasTimetable && location.state === 'undetermined' && (
        <Button
          label="Use my location"
          icon="locate-outline"
          look="secondary"
          onPress={location.ask}
        />
      )}
      {hasTimetable && location.state === 'denied' && (
        <PermissionDenied explanation="Location is off, so these are the building’s stops." />
      )}
    </View>
  )
}
