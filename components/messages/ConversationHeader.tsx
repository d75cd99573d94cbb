import type { ReactElement } from 'react'

import { useWindowDimensions, View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { COLUMN_WIDTH } from '@/constants/theme'
import type { Correspondent } from '@/domain/contracts/messages'
import { DESK } from '@/domain/rules/messages'
import { blockPerson } from '@/hooks/directory'
import { useAccount } from '@/hooks/session'
import { placeCall } from '@/lib/calls/actions'
import { go } from '@/lib/navigation'

/** The header's own title leaves room for only one button on each side. */
const BUTTONS_WIDTH = 92
// The header's height is fixed, and a browser does not heed maxFontSizeMultiplier.
const sizes = { name: { fontSize: 16, lineHeight: 22 }, unit: { fontSize: 12, lineHeight: 16 } }

export function ConversationTitle({
  peer: { name, unitNumber }
}: {
  peer: Correspondent
}): ReactElement {
  const maxWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * BUTTONS_WIDTH
  return (
    <View className="items-center" style={{ maxWidth }}>
      <Text
        role="heading"
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="max-w-full"
        style={sizes.name}>
        {name}
      </Text>
      {unitNumber && (
        <Text variant="caption" style={sizes.unit} maxFontSizeMultiplier={1.2}>
          Unit {unitNumber}
        </Text>
      )}
    </View>
  )
}

export function ConversationActions({
  peer: { peerId, name, blocked, reachable }
}: {
  peer: Correspondent
}): ReactElement {
  const { status, livesHere, householdId } = useAccount().user
  const canAsk = peerId === DESK && livesHere
  const canBlock = peerId !== DESK && householdId !== null && !blocked
  return (
    <View className="flex-row pr-1">
      {canAsk && (
        <IconButton
          icon="ticket-outline"
          label="Ask concierge to book"
          onPress={() => go('AskConcierge')}
        />
      )}
      {canBlock && (
        <IconButton
          icon="ban-outline"
          label={`Block ${name}`}
          onPress={() => blockPerson({ id: peerId, name })}
        />
      )}
      {status === 'active' && reachable && (
        <IconButton icon="call-outline" label="Call" onPress={() => placeCall(peerId, name)} />
      )}
    </View>
  )
}
