import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { Labelled } from '@/components/common/Labelled'
import { Unloaded } from '@/components/common/ReadState'
import { useEntries } from '@/hooks/household'
import { go } from '@/lib/navigation'

type Props = {
  kind: 'pet' | 'vehicle'
  /** The species that the service is meant for, which is offered first. */
  species: string | null
  value: string | undefined
  onChange: (id: string | undefined) => void
}

/** Keeps one of the household's pets or vehicles chosen, so that a plain booking needs no tap here. */
export function EntryPicker({ kind, species, value, onChange }: Props): ReactElement {
  const read = useEntries(kind)
  const entries = read.data
  useEffect(() => {
    if (!entries || entries.some(({ id }) => id === value)) return
    const suited = entries.find(
      ({ details }) => details.species?.toLowerCase() === species?.toLowerCase()
    )
    onChange((suited ?? entries[0])?.id)
  }, [entries, species, value, onChange])

  if (!entries) return <Unloaded read={read} />
  if (entries.length === 0)
    return (
      <Labelled
        label="For"
        hint={`Your household has no ${kind} yet. You can also describe it in the notes.`}>
        <Button
          look="secondary"
          icon="add"
          label={`Add a ${kind}`}
          onPress={() => go('HouseholdEntry', { kind })}
        />
      </Labelled>
    )
  return (
    <ChipGroup
      label="For"
      options={entries.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  )
}
