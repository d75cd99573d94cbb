import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { iconOf } from '@/components/doors/wording'
import { NotConnectedNotice } from '@/components/gate/NotConnectedNotice'
import { useManagedDoors } from '@/hooks/doors'
import { go } from '@/lib/navigation'

export function ManageDoorsScreen(): ReactElement {
  return (
    <ListScreen
      list={useManagedDoors()}
      header={<NotConnectedNotice />}
      empty={{
        icon: 'key-outline',
        title: 'No doors yet',
        detail: 'Add the entrance first, then an elevator with all its floors at once.'
      }}
      footer={
        <View className="flex-row gap-2">
          <Button label="Add door" className="flex-1" onPress={() => go('EditDoor')} />
          <Button
            label="Add elevator"
            look="secondary"
            className="flex-1"
            onPress={() => go('AddElevator')}
          />
        </View>
      }
      renderItem={(door) => (
        <Row
          icon={iconOf(door)}
          title={door.name}
          detail={door.common ? 'Everyone who lives here' : `Those who live on floor ${door.floor}`}
          tag={door.active ? undefined : 'Retired'}
          onPress={() => go('EditDoor', { id: door.id })}
        />
      )}
    />
  )
}
