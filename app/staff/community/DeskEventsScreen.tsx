import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { ListScreen } from '@/components/common/ListScreen'
import { CancelEventDialog } from '@/components/events/CancelEventDialog'
import { EventRow } from '@/components/events/EventRow'
import type { ListedEvent } from '@/domain/contracts/eventBookings'
import { useEvents } from '@/hooks/events'
import { go } from '@/lib/navigation'

export function DeskEventsScreen(): ReactElement {
  const [cancelling, setCancelling] = useState<ListedEvent>()
  return (
    <>
      <ListScreen
        list={useEvents()}
        empty={{
          icon: 'ticket-outline',
          title: 'Nothing coming up',
          detail: 'Add an event for residents to book.'
        }}
        footer={<Button label="New event" icon="add" onPress={() => go('NewEvent')} />}
        renderItem={(event) => (
          <EventRow
            event={event}
            note={`${event.booked} of ${event.capacity} booked`}
            onPress={() => go('EditEvent', { id: event.id })}
            trailing={
              <IconButton
                quiet
                icon="close-circle-outline"
                label={`Cancel ${event.title}`}
                onPress={() => setCancelling(event)}
              />
            }
          />
        )}
      />
      {cancelling && (
        <CancelEventDialog event={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </>
  )
}
