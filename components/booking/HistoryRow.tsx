import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Row } from '@/components/common/Row'
import { describe, openItem } from '@/components/diary/describe'
import type { ServiceRequest } from '@/domain/contracts/requests'
import type { Reservation } from '@/domain/contracts/reservations'
import { joinParts } from '@/domain/rules/wording'
import { useCramped } from '@/hooks/layout'
import { momentLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

type Props = { item: Reservation | ServiceRequest; view: Viewpoint }

/** What is over offers "Book again"; what is still to come shows its status. */
export function HistoryRow({ item, view }: Props): ReactElement {
  const cramped = useCramped()
  const { icon, detail, tag, actions } = describe(item, view)
  const when = momentLabel(item.start, view)
  const isOver =
    item.status === 'cancelled' || item.status === 'done' || (!item.open && item.end <= view.now)
  const again = isOver ? actions.find(({ label }) => label === 'Book again') : undefined
  const chip = again && (
    <Chip
      key={item.id}
      label={again.label}
      spokenLabel={`${again.label}: ${item.title}, ${when}`}
      onPress={again.run}
    />
  )
  return (
    <Row
      icon={icon}
      title={item.title}
      detail={joinParts(when, item.status === 'cancelled' && 'Cancelled', !isOver && detail)}
      tag={again ? undefined : tag}
      onPress={() => openItem(item)}
      trailing={cramped ? undefined : chip}>
      {cramped && chip && <View className="-mt-2 ml-[52px] items-start pb-1.5">{chip}</View>}
    </Row>
  )
}
