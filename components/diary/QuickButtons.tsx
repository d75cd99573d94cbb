import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touch, usePress } from '@/components/common/Touch'
import type { PressHandler } from '@/components/common/Touch'
import { useQuickDoor } from '@/components/doors/useQuickDoor'
import { useQuickCar } from '@/components/valet/useQuickCar'
import type { IconName } from '@/constants/icons'
import { useOnline } from '@/hooks/connection'
import { useCramped } from '@/hooks/layout'
import { go } from '@/lib/navigation'

type Props = { icon: IconName; label: string; onPress: PressHandler; unavailable?: string }

function QuickButton({ icon, label, onPress, unavailable }: Props): ReactElement {
  const { press, pending } = usePress(onPress)
  const tone = unavailable ? 'muted' : 'slate'
  return (
    <Touch
      disabled={Boolean(unavailable)}
      aria-busy={pending}
      onPress={press}
      className={`min-h-[68px] flex-1 items-center justify-center rounded-2xl border px-0.5 py-1 ${unavailable ? 'border-hairline bg-card' : 'gap-1 border-slate'} ${pending ? 'opacity-60' : ''}`}>
      {!unavailable && <Icon name={icon} />}
      <Text variant="action" tone={tone} className="text-center tracking-tight">
        {label}
      </Text>
      {unavailable && (
        <Text variant="caption" className="text-center">
          {unavailable}
        </Text>
      )}
    </Touch>
  )
}

export function QuickButtons(): ReactElement {
  const openDoor = useQuickDoor()
  const callCar = useQuickCar()
  const isOnline = useOnline()
  const cramped = useCramped()
  const pair = `flex-row gap-2 ${cramped ? '' : 'flex-1'}`
  return (
    <View className={`gap-2 ${cramped ? '' : 'flex-row'}`}>
      <View className={pair}>
        <QuickButton
          icon="key-outline"
          label="Open door"
          onPress={openDoor}
          unavailable={isOnline ? undefined : 'Needs connection'}
        />
        <QuickButton icon="car-outline" label="Call car" onPress={callCar} />
      </View>
      <View className={pair}>
        <QuickButton icon="restaurant-outline" label="Order food" onPress={() => go('OrderFood')} />
        <QuickButton icon="person-add-outline" label="Add visitor" onPress={() => go('NewPass')} />
      </View>
    </View>
  )
}
