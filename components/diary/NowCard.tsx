import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Appear } from '@/components/common/Appear'
import { Text } from '@/components/common/Text'
import { Touch, usePress } from '@/components/common/Touch'
import type { DiaryItem } from '@/domain/contracts/home'
import { useCramped } from '@/hooks/layout'

import { openItem } from './describe'
import type { Spotlight } from './presenter'

export function NowCard({
  spotlight
}: {
  spotlight: Spotlight & { item: DiaryItem }
}): ReactElement {
  const {
    item,
    eyebrow,
    title,
    detail,
    action = { label: 'Details', run: () => openItem(item) }
  } = spotlight
  const { press } = usePress(action.run)
  const cramped = useCramped()
  return (
    <View testID="now-card" className="rounded-2xl bg-slate px-4 py-3">
      <Appear key={item.id}>
        <View className={`gap-3 ${cramped ? '' : 'flex-row items-center'}`}>
          <Touch
            aria-label={[eyebrow, title, detail].filter(Boolean).join(', ')}
            onPress={() => openItem(item)}
            className={cramped ? '' : 'flex-1'}>
            <Text variant="tag" tone="haze" className="uppercase tracking-wider">
              {eyebrow}
            </Text>
            <Text variant="lead" tone="white" numberOfLines={3}>
              {title}
            </Text>
            {detail ? (
              <Text variant="detail" tone="haze" numberOfLines={3}>
                {detail}
              </Text>
            ) : null}
          </Touch>
          <Touch
            onPress={press}
            className="items-center justify-center rounded-2xl bg-white px-4 py-2">
            <Text className="font-bold">{action.label}</Text>
          </Touch>
        </View>
      </Appear>
    </View>
  )
}
