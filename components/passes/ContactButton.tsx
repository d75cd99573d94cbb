import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { PermissionDenied } from '@/components/common/PermissionDenied'
import { reportFailure } from '@/lib/command'
import { pickContact } from '@/lib/device/contacts'

export function ContactButton({
  onPick
}: {
  onPick: (contact: { name: string; phone: string }) => void
}): ReactElement | null {
  const [isDenied, setDenied] = useState(false)
  if (!pickContact) return null
  if (isDenied)
    return <PermissionDenied explanation="Contacts are off, so type the number instead." />
  async function pick(): Promise<void> {
    const picked = await pickContact?.()
    if (picked === 'denied') setDenied(true)
    else if (picked) onPick(picked)
  }
  return (
    <Button
      label="Choose from contacts"
      icon="people-outline"
      look="secondary"
      onPress={() => pick().catch(reportFailure)}
    />
  )
}
