import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Loaded } from '@/components/common/ReadState'
import { Text } from '@/components/common/Text'
import { useOnline } from '@/hooks/connection'
import { openDoor } from '@/hooks/doors'
import type { Doors } from '@/hooks/doors'
import { useCramped } from '@/hooks/layout'
import type { Read } from '@/hooks/queries'

import { iconOf, NO_DOORS, NOT_CONNECTED } from './wording'

export function DoorButtons({ doors }: { doors: Read<Doors> }): ReactElement {
  const isOnline = useOnline()
  const cramped = useCramped()
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="section">Open a door</Text>
        {!isOnline && (
          <Text variant="action" tone="amber">
            Needs connection
          </Text>
        )}
      </View>
      <Loaded read={doors}>
        {({ items, connected }) => (
          <>
            {!connected && <Notice message={NOT_CONNECTED} />}
            {connected && items.length === 0 && <Text tone="muted">{NO_DOORS}</Text>}
            <View className="flex-row flex-wrap gap-2">
              {items.map((door) => (
                <Button
                  key={door.id}
                  label={door.name}
                  busyLabel="Opening…"
                  icon={iconOf(door)}
                  look="secondary"
                  disabled={!isOnline || !connected}
                  onPress={() => openDoor(door)}
                  className={cramped || door.kind === 'elevator' ? 'w-full' : 'grow basis-[45%]'}
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </View>
  )
}
