import { useState } from 'react'
import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/common/ChipGroup'
import { ListScreen } from '@/components/common/ListScreen'
import { EventRow } from '@/components/events/EventRow'
import { eventKindLabels, eventKinds } from '@/domain/rules/events'
import type { EventKind } from '@/domain/rules/events'
import { useEvents } from '@/hooks/events'
import { go } from '@/lib/navigation'

const filters = [
  { value: 'all' as const, label: 'All' },
  ...eventKinds.map((value) => ({ value, label: eventKindLabels[value] }))
]

export function EventsScreen(): ReactElement {
  const [filter, setFilter] = useState<EventKind | 'all'>('all')
  return (
    <ListScreen
      list={useEvents(filter === 'all' ? undefined : filter)}
      header={
        <ChipGroup label="Kind" hideLabel options={filters} value={filter} onChange={setFilter} />
      }
      empty={{
        icon: 'ticket-outline',
        title: 'Nothing coming up',
        detail: 'The front desk adds events here. Look again in a few days.'
      }}
      renderItem={(event) => (
        <EventRow event={event} note={event.place} onPress={() => go('Event', { id: event.id })} />
      )}
    />
  )
}
