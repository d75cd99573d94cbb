import type { ReactElement } from 'react'

import { DeadEnd } from '@/components/common/DeadEnd'
import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import type { Read } from '@/hooks/queries'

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
      <DeadEnd
        kind="missing"
        title="No longer offered"
        detail="The building has taken this off its list. The front desk can say more."
      />
    </Screen>
  )
}
