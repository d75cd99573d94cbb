import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { Gone } from '@/components/community/Gone'
import { Markdown } from '@/components/community/Markdown'
import { WithdrawButton } from '@/components/community/WithdrawButton'
import { byline } from '@/components/community/wording'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useUpdate, withdrawUpdate } from '@/hooks/community'
import { hasCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation'

export function CommunityUpdateScreen({ route }: ScreenProps<'CommunityUpdate'>): ReactElement {
  const read = useUpdate(route.params.id)
  const view = useViewpoint()
  if (hasCode(read.error, 'not_found'))
    return (
      <Screen>
        <Gone noun="update" />
      </Screen>
    )
  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>
        {(update) => (
          <>
            <View className="gap-1">
              <Text variant="title">{update.title}</Text>
              <Text variant="detail">
                {joinParts(sentenceCase(update.topic), byline(update, view))}
              </Text>
            </View>
            <Markdown source={update.body} />
            <WithdrawButton noun="announcement" withdraw={() => withdrawUpdate(update.id)} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
