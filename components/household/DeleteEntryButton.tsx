import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { HouseholdEntry } from '@/domain/contracts/household'
import { deleteEntry } from '@/hooks/household'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'
import { goBack } from '@/lib/navigation'

function consequenceOf({ userId, kind }: HouseholdEntry): string {
  if (userId) return 'Their access, passes and upcoming bookings end at once.'
  return kind === 'staff' ? 'Their keycards stop working at once.' : 'This cannot be undone.'
}

/** `onDeleted` lets the form drop its unsaved changes, so that leaving asks no question. */
export function DeleteEntryButton({
  entry,
  onDeleted
}: {
  entry: HouseholdEntry
  onDeleted: () => void
}): ReactElement {
  const [isDeleted, setDeleted] = useState(false)
  useEffect(() => {
    if (isDeleted) goBack()
  }, [isDeleted])

  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: `Delete ${entry.name}?`,
        message: consequenceOf(entry),
        label: 'Delete',
        danger: true
      }))
    )
      return
    if (
      await command(
        () =>
          deleteEntry(entry.id)
            .then(onDeleted)
            .then(() => true),
        () => ({ title: `${entry.name} deleted` })
      )
    )
      setDeleted(true)
  }
  return (
    <Button look="danger" icon="trash-outline" label={`Delete ${entry.name}`} onPress={remove} />
  )
}
