import type { ReactElement } from 'react'

import { EventForm } from '@/components/events/EventForm'
import { Editing } from '@/components/manage/Editing'
import { useEvent } from '@/hooks/events'
import type { ScreenProps } from '@/lib/navigation'

export const EditEventScreen = ({ route }: ScreenProps<'EditEvent'>): ReactElement => (
  <Editing read={useEvent(route.params.id)}>{(event) => <EventForm event={event} />}</Editing>
)
