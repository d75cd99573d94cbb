import type { ReactElement } from 'react'

import { systemSettings } from '@/lib/device/settings'

import { Notice } from './Notice'
import { Text } from './Text'
import { Touch } from './Touch'

/** `explanation` says what is off and what to do instead. */
export function PermissionDenied({ explanation }: { explanation: string }): ReactElement {
  const { open, directions } = systemSettings
  return (
    <Notice message={`${explanation} ${directions}`}>
      {open && (
        <Touch onPress={open} className="justify-center">
          <Text variant="action" tone="link">
            Settings
          </Text>
        </Touch>
      )}
    </Notice>
  )
}
