import type { ReactElement } from 'react'

import { View } from 'react-native'

import { PermissionDenied } from '@/components/common/PermissionDenied'
import { SwitchRow } from '@/components/common/Row'
import { usePermission } from '@/hooks/permissions'
import type { PermissionName } from '@/lib/device/permissions'
import { systemSettings } from '@/lib/device/settings'
import { choose } from '@/lib/dialog'

const words = {
  location: {
    icon: 'location-outline',
    title: 'Location',
    detail: 'Finds the transit stops nearest to you.',
    whenDenied: 'Location is off, so transit shows stops near the building.'
  },
  camera: {
    icon: 'camera-outline',
    title: 'Camera',
    detail: 'Staff use it to scan passes and photograph parcels.',
    whenDenied: 'The camera is off, so codes are typed and parcels have no photo.'
  }
} as const

/** An app can ask for a permission, but only the system can take one back. */
async function explainTurningOff(title: string): Promise<void> {
  const { open } = systemSettings
  const chosen = await choose({
    title: `Turn off ${title.toLowerCase()} access`,
    message: `This is done in ${open ? 'Settings' : 'the site settings, beside the address bar'}.`,
    choices: open ? [{ label: 'Open Settings', value: open, tone: 'primary' }] : []
  })
  chosen?.()
}

export function PermissionSwitch({ name }: { name: PermissionName }): ReactElement {
  const { state, ask } = usePermission(name)
  const { whenDenied, ...row } = words[name]
  return (
    <View className="gap-2">
      <SwitchRow
        {...row}
        value={state === 'granted'}
        onChange={(isOn) => void (isOn ? ask() : explainTurningOff(row.title))}
      />
      {state === 'denied' && <PermissionDenied explanation={whenDenied} />}
    </View>
  )
}
