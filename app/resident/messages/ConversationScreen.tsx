import { useLayoutEffect } from 'react'
import type { ReactElement } from 'react'

import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/common/Button'
import { Notice } from '@/components/common/Notice'
import { Frame } from '@/components/common/Screen'
import { Composer } from '@/components/messages/Composer'
import { ConversationActions, ConversationTitle } from '@/components/messages/ConversationHeader'
import { Transcript } from '@/components/messages/Transcript'
import type { Correspondent } from '@/domain/contracts/messages'
import { unblockPerson } from '@/hooks/directory'
import { useCorrespondent } from '@/hooks/messages'
import { isRefusal } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation'

function Closed({ peer: { peerId, name, blocked } }: { peer: Correspondent }): ReactElement {
  if (!blocked) return <Notice message={`${name} cannot be reached.`} />
  return (
    <Button
      label={`Unblock ${name}`}
      look="secondary"
      onPress={() => unblockPerson({ id: peerId, name })}
    />
  )
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { peerId } = route.params
  const { data: peer, error } = useCorrespondent(peerId)
  const navigation = useNavigation()
  useLayoutEffect(() => {
    if (peer)
      navigation.setOptions({
        title: peer.name,
        headerTitle: () => <ConversationTitle peer={peer} />,
        headerRight: () => <ConversationActions peer={peer} />
      })
  }, [navigation, peer])
  return (
    <Frame
      key={peerId}
      footer={
        peer?.reachable === false ? (
          <Closed peer={peer} />
        ) : (
          !isRefusal(error) && <Composer peerId={peerId} />
        )
      }>
      <Transcript peerId={peerId} />
    </Frame>
  )
}
