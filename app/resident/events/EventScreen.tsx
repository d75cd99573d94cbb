import type { ReactElement } from 'react'

import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { EventDetail } from '@/components/events/EventDetail'
import { SpotPicker } from '@/components/events/SpotPicker'
import { closedProblem } from '@/domain/rules/events'
import { useViewpoint } from '@/hooks/clock'
import { useEvent } from '@/hooks/events'
import type { ScreenProps } from '@/lib/navigation'

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const read = useEvent(route.params.id)
  const view = useViewpoint()
  const { data } = read
  return (
    <Screen
      onRefresh={read.refetch}
      footer={
        data &&
        !closedProblem(data, view.now) && (
          <SpotPicker key={`${data.id} ${data.mySpots}`} event={data} />
        )
      }>
      <Loaded read={read}>{(event) => <EventDetail event={event} view={view} />}</Loaded>
    </Screen>
  )
}
