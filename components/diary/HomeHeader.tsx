import { memo } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { wallClock } from '@/domain/rules/time'
import {
  formatLongDate,
  formatShortDate,
  formatTime,
  joinParts,
  partOfDay
} from '@/domain/rules/wording'
import { useCramped } from '@/hooks/layout'
import { go } from '@/lib/navigation'
import { isAway } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

type Props = { view: Viewpoint; unitNumber: string | null; unread: number; isNew: boolean }

export const HomeHeader = memo(function HomeHeader({
  view,
  unitNumber,
  unread,
  isNew
}: Props): ReactElement {
  const formatDate = useCramped() ? formatShortDate : formatLongDate
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant="detail">
          {joinParts(formatDate(view.today), unitNumber && `Unit\u00a0${unitNumber}`)}
        </Text>
        <Text variant="title">
          {isNew ? 'Welcome home' : `Good ${partOfDay(wallClock(view.now, view.timeZone).minute)}`}
        </Text>
        {isAway(view) && (
          <Text variant="detail">
            Times are the building’s, where it is {formatTime(view.now, view)}
          </Text>
        )}
      </View>
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        count={unread}
        onPress={() => go('Notifications')}
      />
      <IconButton
        filled
        icon="person"
        label="Profile and household"
        onPress={() => go('Profile')}
      />
    </View>
  )
})
