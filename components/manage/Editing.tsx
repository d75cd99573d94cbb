import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'

import { DeadEnd, deadEndOf } from '@/components/common/DeadEnd'
import { Loading, Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import type { Read } from '@/hooks/queries'

type Props<Record> = { read: Read<Record>; children: (record: Record) => ReactElement }

/** Reads a record afresh before its form opens, since saving a cached copy would undo a colleague's change. */
export function Editing<Record>({ read, children }: Props<Record>): ReactElement {
  const { data, error, dataUpdatedAt, refetch } = read
  const [cachedAt] = useState(dataUpdatedAt)
  const [hasAsked, setAsked] = useState(false)
  useEffect(() => void refetch().then(() => setAsked(true)), [refetch])
  const isFresh = hasAsked && (!error || dataUpdatedAt !== cachedAt) && !deadEndOf(error)
  if (isFresh && data !== undefined) return children(data)
  return (
    <Screen>
      {isFresh ? (
        <DeadEnd kind="missing" detail="Go back, and choose one from the list." />
      ) : hasAsked ? (
        <Unloaded read={read} />
      ) : (
        <Loading />
      )}
    </Screen>
  )
}

/** The same for one record of a list. With no id, the form is for a new one. */
export function EditingListed<Record extends { id: string }>({
  list,
  id,
  children
}: {
  list: Read<Record[]>
  id: string | undefined
  children: (record?: Record) => ReactElement
}): ReactElement {
  if (!id) return children()
  const data = list.data?.find((each) => each.id === id)
  return (
    <Editing key={id} read={{ ...list, data }}>
      {children}
    </Editing>
  )
}
