import type { ReactElement } from 'react'

import { Awaiting } from '@/components/booking/Found'
import { EntryForm } from '@/components/household/EntryForm'
import { kindNamed } from '@/components/household/kinds'
import { useEntry } from '@/hooks/household'
import type { ScreenProps } from '@/lib/navigation'

function ExistingEntry({ id }: { id: string }): ReactElement {
  const read = useEntry(id)
  if (read.data) return <EntryForm kind={read.data.kind} entry={read.data} />
  return <Awaiting read={read} />
}

export function HouseholdEntryScreen({ route }: ScreenProps<'HouseholdEntry'>): ReactElement {
  const { kind, id } = route.params
  return id ? <ExistingEntry key={id} id={id} /> : <EntryForm key={kind} kind={kindNamed(kind)} />
}
