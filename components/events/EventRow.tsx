import type { ReactElement, ReactNode } from 'react'

import { Row } from '@/components/common/Row'
import { outlined } from '@/constants/icons'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { eventIcons } from '@/domain/rules/events'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { momentLabel } from '@/utils/when'

type Props = { event: ListedEvent; note: string; onPress: () => void; trailing?: ReactNode }

export function EventRow({ event, note, ...row }: Props): ReactElement {
  const view = useViewpoint()
  const isFull = event.booked >= event.capacity
  return (
    <Row
      {...row}
      icon={outlined(eventIcons[event.kind])}
      title={event.title}
      detail={joinParts(momentLabel(event.start, view), note)}
      tag={event.mySpots > 0 ? 'Booked' : isFull ? 'Full' : undefined}
    />
  )
}
