import type { ReactElement } from 'react'

import { Image } from 'expo-image'

import { colors } from '@/constants/theme'
import { address } from '@/lib/device/address'
import { currentTokens } from '@/lib/session'

const frame = {
  width: '100%',
  aspectRatio: 4 / 3,
  borderRadius: 16,
  backgroundColor: colors.card
} as const

/** Kept in memory only, so that nothing of it outlives a sign-out. */
export function PrivatePhoto({ path, label }: { path: string; label: string }): ReactElement {
  const source = {
    uri: address.server + path,
    headers: { Authorization: `Bearer ${currentTokens()?.accessToken}` }
  }
  return (
    <Image
      source={source}
      cachePolicy="memory"
      contentFit="contain"
      accessibilityLabel={label}
      style={frame}
    />
  )
}
