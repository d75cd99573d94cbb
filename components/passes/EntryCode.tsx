import { useRef } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import QRCode from 'react-native-qrcode-svg'
import type { Svg } from 'react-native-svg'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { formatCode } from '@/domain/rules/grants'
import { useAccount } from '@/hooks/session'
import { reportFailure } from '@/lib/command'
import { saveFile } from '@/lib/device/files'
import { draftText, shareText } from '@/lib/device/sharing'
import { toast } from '@/lib/toast'

type Props = { noun: 'pass' | 'keycard'; code: string; url: string; phone?: string | null }

/** The QR code and the typeable code of a pass or a keycard, and the ways to send them. */
export function EntryCode({ noun, code, url, phone }: Props): ReactElement {
  const picture = useRef<Svg>(null)
  const message = `Your ${noun} for ${useAccount().building.name}: ${url}\nOr type ${formatCode(code)} at the gate.`

  async function shareLink(): Promise<void> {
    if ((await shareText(message)) === 'copied')
      toast({ title: 'Link copied', detail: 'Paste it into a message.' })
  }
  function sharePicture(): void {
    picture.current?.toDataURL((base64) => {
      const content = Uint8Array.from(atob(base64.replace(/\s/g, '')), (byte) => byte.charCodeAt(0))
      saveFile({ name: `${noun}.png`, mediaType: 'image/png', content }).catch(reportFailure)
    })
  }

  return (
    <View className="gap-2">
      <View className="items-center pb-2">
        <View accessible role="img" aria-label="QR code">
          <QRCode
            value={code}
            size={220}
            quietZone={32}
            getRef={(svg) => (picture.current = svg)}
          />
        </View>
        <Text
          selectable
          className="text-center font-bold tracking-widest"
          style={{ fontSize: 24, lineHeight: 32 }}>
          {formatCode(code)}
        </Text>
      </View>
      <Button
        label="Share link"
        icon="share-outline"
        onPress={() => shareLink().catch(reportFailure)}
      />
      {phone && draftText ? (
        <Button
          label="Send as a text"
          icon="chatbubble-outline"
          look="secondary"
          onPress={() => draftText?.(phone, message).catch(reportFailure)}
        />
      ) : null}
      <Button
        label="Share QR picture"
        icon="qr-code-outline"
        look="secondary"
        onPress={sharePicture}
      />
    </View>
  )
}
