import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { IconTile } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import { outlined } from '@/constants/icons'
import type { Recommendation } from '@/domain/contracts/home'
import { formatMoney } from '@/domain/rules/money'
import { joinParts } from '@/domain/rules/wording'
import { dismissRecommendation } from '@/hooks/home'
import { useCramped } from '@/hooks/layout'
import { slotLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { offers } from './offers'

export function RecommendationCard({
  recommendation,
  view
}: {
  recommendation: Recommendation
  view: Viewpoint
}): ReactElement {
  const { refType, title, icon, reason, slot, price } = recommendation
  const { verb, accept, open } = offers[refType]
  const cramped = useCramped()
  const label = joinParts(
    slot ? `${verb} ${slotLabel(slot.start, view)}` : verb,
    price > 0 && formatMoney(price, view)
  )
  return (
    <Card className="mb-2 pb-1.5">
      <View className="flex-row items-start">
        <Touch
          aria-label={`${title}, ${reason}`}
          onPress={() => open(recommendation, view)}
          className="flex-1 flex-row gap-2.5">
          <IconTile name={outlined(icon)} onCard />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="detail">{reason}</Text>
          </View>
        </Touch>
        <View className="-mr-2 -mt-2.5">
          <IconButton
            quiet
            icon="close"
            label={`Dismiss ${title}`}
            onPress={() => dismissRecommendation(recommendation)}
          />
        </View>
      </View>
      <View className={`flex-row ${cramped ? '' : 'ml-[50px]'}`}>
        <Chip
          filled
          label={label}
          spokenLabel={`${label}: ${title}`}
          onPress={() => accept(recommendation)}
        />
      </View>
    </Card>
  )
}
