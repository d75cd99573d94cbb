import { useState } from 'react'
import type { ReactElement } from 'react'

import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { EventForm } from '@/components/events/EventForm'
import { useEvent } from '@/hooks/events'
import type { ScreenProps } from '@/lib/navigation'

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const read = useEvent(route.params.id)
  // A form that began from a cached copy would save it over a newer change.
  const [cachedAt] = useState(read.dataUpdatedAt)
  if (read.data && read.dataUpdatedAt !== cachedAt) return <EventForm event={read.data} />
  return (
    <Screen>
      <Unloaded read={read} />
    </Screen>
  )
}
