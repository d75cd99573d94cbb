import { useState } from 'react'
import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/common/ChipGroup'
import { IconButton } from '@/components/common/IconButton'
import { ListScreen } from '@/components/common/ListScreen'
import { CancelTaskDialog } from '@/components/queue/CancelTaskDialog'
import { TaskRow } from '@/components/queue/TaskRow'
import { WaitingToJoin } from '@/components/queue/WaitingToJoin'
import type { Task } from '@/domain/contracts/queue'
import { useViewpoint } from '@/hooks/clock'
import { useQueue } from '@/hooks/queue'
import { go } from '@/lib/navigation'

const filters = [
  { value: 'all', label: 'All work' },
  { value: 'reservation', label: 'Bookings' },
  { value: 'order', label: 'Kitchen' }
] as const

const whenEmpty = {
  all: {
    icon: 'checkmark-done-outline',
    title: 'All done',
    detail: 'New requests appear here as they come in.'
  },
  reservation: {
    icon: 'easel-outline',
    title: 'No bookings ahead',
    detail: 'Amenities that residents book appear here.'
  },
  order: {
    icon: 'restaurant-outline',
    title: 'No open orders',
    detail: 'An order appears here once it is paid for.'
  }
} as const

export function QueueScreen(): ReactElement {
  const view = useViewpoint()
  const [filter, setFilter] = useState<keyof typeof whenEmpty>('all')
  const [toCancel, setToCancel] = useState<Task>()
  return (
    <>
      <ListScreen
        title="Queue"
        titleAction={
          <IconButton filled icon="person" label="Profile" onPress={() => go('Profile')} />
        }
        list={useQueue(filter === 'all' ? undefined : filter)}
        header={
          <>
            <WaitingToJoin />
            <ChipGroup
              label="Show"
              hideLabel
              options={filters}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={whenEmpty[filter]}
        renderItem={(task) => <TaskRow task={task} view={view} onCancel={setToCancel} />}
      />
      {toCancel && <CancelTaskDialog task={toCancel} onClose={() => setToCancel(undefined)} />}
    </>
  )
}
