import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconTile } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import { useCramped } from '@/hooks/layout'
import { go } from '@/lib/navigation'

const ways = [
  { screen: 'Services', icon: 'sparkles-outline', detail: 'Once or on repeat' },
  { screen: 'Amenities', icon: 'easel-outline', detail: 'Rooms and seats' },
  { screen: 'Dining', icon: 'restaurant-outline', detail: 'Order or pre-order' },
  { screen: 'Events', icon: 'ticket-outline', detail: 'Here and nearby' }
] as const

export function WaysIn(): ReactElement {
  const cramped = useCramped()
  return (
    <View className={`gap-2.5 ${cramped ? '' : 'flex-row flex-wrap'}`}>
      {ways.map(({ screen, icon, detail }) => (
        <Touch
          key={screen}
          aria-label={screen}
          accessibilityHint={detail}
          onPress={() => go(screen)}
          className={`gap-3 rounded-2xl border border-hairline bg-card p-3 ${cramped ? 'flex-row items-center' : 'grow basis-2/5'}`}>
          <IconTile name={icon} onCard />
          <View className="shrink">
            <Text variant="strong">{screen}</Text>
            <Text variant="detail">{detail}</Text>
          </View>
        </Touch>
      ))}
    </View>
  )
}
