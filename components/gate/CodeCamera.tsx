import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { PermissionDenied } from '@/components/common/PermissionDenied'
import { usePermission } from '@/hooks/permissions'
import { ScannerView } from '@/lib/device/scanner'

/** A code counts again only after it has been out of sight this long. */
const OUT_OF_SIGHT_MS = 3000
const qrOnly = { barcodeTypes: ['qr' as const] }

type Props = { facing: 'front' | 'back'; paused: boolean; onCode: (code: string) => void }

export function CodeCamera(props: Props): ReactElement | null {
  const { state, ask } = usePermission('camera')
  const isFocused = useIsFocused()
  const [isBroken, setBroken] = useState(false)
  const lastSeen = useRef(new Map<string, number>())
  // In a browser the camera keeps the first handler that it was given.
  const latest = useRef(props)
  useEffect(() => void (latest.current = props))

  function see({ data }: { data: string }): void {
    const seen = lastSeen.current
    for (const [code, at] of seen) if (Date.now() - at > OUT_OF_SIGHT_MS) seen.delete(code)
    const isNew = !seen.has(data)
    if (isNew && latest.current.paused) return
    seen.set(data, Date.now())
    if (isNew) latest.current.onCode(data)
  }

  if (!state) return null
  if (state === 'denied')
    return <PermissionDenied explanation="The camera is off, so type the code instead." />
  if (state === 'undetermined')
    return (
      <Button label="Scan with the camera" icon="qr-code-outline" look="secondary" onPress={ask} />
    )
  if (isBroken) return <Notice message="The camera did not start, so type the code instead." />
  return (
    <View
      accessible
      role="img"
      aria-label="Camera view"
      className="h-56 overflow-hidden rounded-2xl bg-slate">
      {isFocused && (
        <ScannerView
          testID="scanner"
          style={{ flex: 1 }}
          facing={props.facing}
          barcodeScannerSettings={qrOnly}
          onBarcodeScanned={see}
          onMountError={() => setBroken(true)}
        />
      )}
    </View>
  )
}
