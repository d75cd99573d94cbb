import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import type { Read } from '@/hooks/queries'
import { goBack } from '@/lib/navigation'

export const Awaiting = ({ read }: { read: Read<unknown> }): ReactElement => (
  <Screen>
    <Unloaded read={read} />
  </Screen>
)

type Props<Item> = { catalog: Read<Item[]>; id: string; children: (item: Item) => ReactElement }

/** A screen about one amenity or service, which may have been withdrawn since the link was made. */
export function Found<Item extends { id: string }>({
  catalog,
  id,
  children
}: Props<Item>): ReactElement {
  if (!catalog.data) return <Awaiting read={catalog} />
  const item = catalog.data.find((each) => each.id === id)
  if (item) return children(item)
  return (
    <Screen>
      <EmptyState
        icon="calendar-clear-outline"
        title="No longer offered"
        detail="The building has taken this off its list. The front desk can say more.">
        <Button label="Go back" look="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  )
}
