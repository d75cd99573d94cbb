import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'

import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import type { Read } from '@/hooks/queries'

type Props<Data, Record> = {
  read: Read<Data>
  pick: (data: Data) => Record | undefined
  children: (record: Record) => ReactElement
}

const gone = new Error('This was not found.')

/** Reads a record afresh before its form opens, since saving a cached copy would undo a colleague's change. */
export function Editing<Data, Record>({ read, pick, children }: Props<Data, Record>): ReactElement {
  const [isFresh, setFresh] = useState(false)
  const { data, error, refetch } = read
  useEffect(() => void refetch().then(() => setFresh(true)), [refetch])
  const record = isFresh && data !== undefined ? pick(data) : undefined
  if (record) return children(record)
  return (
    <Screen>
      <Unloaded read={{ ...read, error: isFresh ? (error ?? gone) : null }} />
    </Screen>
  )
}
