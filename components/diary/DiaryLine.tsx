import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { Text } from '@/components/common/Text'
import type { Viewpoint } from '@/utils/when'

import { BookButtons } from './BookButtons'
import { DiaryRow } from './DiaryRow'
import type { Line } from './lines'
import { RecommendationCard } from './RecommendationCard'

type Props = { line: Line; view: Viewpoint; canBook: boolean; onShowAll: () => void }

export function DiaryLine({ line, view, canBook, onShowAll }: Props): ReactElement {
  switch (line.type) {
    case 'heading':
      return (
        <Text variant="section" className={`pt-4 ${line.key === 'suggested' ? 'pb-2' : ''}`}>
          {line.title}
        </Text>
      )
    case 'item':
      return <DiaryRow item={line.item} view={view} />
    case 'recommendation':
      return <RecommendationCard recommendation={line.recommendation} view={view} />
    case 'showAll':
      return <Button look="link" label={`Show all ${line.count}`} onPress={onShowAll} />
    case 'freeDay':
      return (
        <View className="gap-3 border-b border-hairline pb-4 pt-1">
          <Text variant="detail">Nothing on this day yet.</Text>
          {canBook && <BookButtons date={line.date} />}
        </View>
      )
    case 'nothing':
      return (
        <EmptyState
          icon="calendar-clear-outline"
          title="Nothing scheduled"
          detail={
            canBook ? 'What you book shows up here.' : 'Updates and polls are under Community.'
          }>
          {canBook && <BookButtons />}
        </EmptyState>
      )
  }
}
