import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import type { AccessPoint } from '@/domain/contracts/doors'
import { useDoors } from '@/hooks/doors'
import { useAccount } from '@/hooks/session'

import { NO_DOORS } from './wording'

export const doorOptions = (doors: AccessPoint[]): { value: string; label: string }[] =>
  doors.map(({ id, name }) => ({ value: id, label: name }))

type Props = { title?: string; children: (doors: [AccessPoint, ...AccessPoint[]]) => ReactElement }

/** Holds back a screen that needs at least one door until the doors are known. */
export function WithDoors({ title, children }: Props): ReactElement {
  const read = useDoors()
  const isStaff = useAccount().user.role === 'staff'
  const [first, ...rest] = read.data?.items ?? []
  if (first) return children([first, ...rest])
  return (
    <Screen title={title} onRefresh={read.refetch}>
      {read.data ? (
        <EmptyState
          icon="key-outline"
          title="No doors yet"
          detail={isStaff ? 'A manager adds them under Manage, in Doors.' : NO_DOORS}
        />
      ) : (
        <Unloaded read={read} />
      )}
    </Screen>
  )
}
