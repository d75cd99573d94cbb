import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Facts } from '@/components/common/Facts'
import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Tag } from '@/components/common/Tag'
import { Text } from '@/components/common/Text'
import { endedTag } from '@/components/doors/wording'
import { NotAllowed } from '@/components/keycards/NotAllowed'
import { EntryCode } from '@/components/passes/EntryCode'
import type { Keycard } from '@/domain/contracts/keycards'
import { formatSchedule, stateOf } from '@/domain/rules/grants'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { revokeKeycard, useKeycard } from '@/hooks/keycards'
import { hasCode } from '@/lib/api/errors'
import { confirm } from '@/lib/dialog'
import type { ScreenProps } from '@/lib/navigation'
import { dayLabel, isAway } from '@/utils/when'

async function offerRevoking(card: Keycard): Promise<void> {
  if (
    await confirm({
      title: `Revoke the keycard of ${card.holderName}?`,
      message: 'Its code and card stop working at once.',
      label: 'Revoke',
      danger: true
    })
  )
    await revokeKeycard(card)
}

function KeycardDetail({ card }: { card: Keycard }): ReactElement {
  const view = useViewpoint()
  const ended = endedTag(stateOf(card, view.now))
  return (
    <>
      <View className="gap-1">
        <Text variant="title">{card.holderName || 'Keycard'}</Text>
        <Text tone="muted">
          {joinParts(formatSchedule(card, view.locale), isAway(view) && 'building time')}
        </Text>
        {ended ? <Tag label={ended} /> : null}
      </View>
      {!ended && <EntryCode noun="keycard" code={card.code} url={card.url} />}
      <Facts
        facts={[
          ['Last day', dayLabel(card.expiresOn, view)],
          ['Doors', card.doorNames.join(', ')],
          ['Card number', card.cardNumber]
        ]}
      />
      {!ended && (
        <Button
          label="Revoke keycard"
          icon="close-circle-outline"
          look="danger"
          onPress={() => offerRevoking(card)}
        />
      )}
    </>
  )
}

export function KeycardScreen({ route }: ScreenProps<'Keycard'>): ReactElement {
  const read = useKeycard(route.params.id)
  if (hasCode(read.error, 'forbidden')) return <NotAllowed />
  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>{(card) => <KeycardDetail card={card} />}</Loaded>
    </Screen>
  )
}
