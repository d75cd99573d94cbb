import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { Keyboard, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/common/Button'
import { IconTile } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useCramped } from '@/hooks/layout'
import { useAccount } from '@/hooks/session'
import { acceptCall, hangUp, listenForCalls, toggleMute } from '@/lib/calls/actions'
import { callView } from '@/lib/calls/state'
import type { CallView } from '@/lib/calls/state'
import { reportFailure } from '@/lib/command'
import { dial } from '@/lib/device/dialler'
import { useStore } from '@/lib/store'

const statuses = {
  calling: 'Calling…',
  incoming: 'Incoming call',
  connecting: 'Connecting…',
  talking: 'On the call',
  over: ''
}

function Controls({ call: { phase, muted } }: { call: CallView }): ReactElement {
  const cramped = useCramped()
  const ifRoomy = (icon: IconName): IconName | undefined => (cramped ? undefined : icon)
  if (phase === 'over') return <Button label="Close" look="secondary" onPress={hangUp} />
  const isIncoming = phase === 'incoming'
  return (
    <View className="flex-row gap-2">
      <Button
        label={isIncoming ? 'Decline' : 'Hang up'}
        icon={ifRoomy('close')}
        look="danger"
        className="flex-1"
        onPress={hangUp}
      />
      {isIncoming && (
        <Button label="Accept" icon={ifRoomy('call')} className="flex-1" onPress={acceptCall} />
      )}
      {phase === 'talking' && (
        <Button
          label={muted ? 'Unmute' : 'Mute'}
          icon={ifRoomy(muted ? 'mic-off' : 'mic-outline')}
          look={muted ? 'primary' : 'secondary'}
          className="flex-1"
          onPress={toggleMute}
        />
      )}
    </View>
  )
}

function CallPanel({ call }: { call: CallView }): ReactElement {
  const { deskPhone } = useAccount().building
  const { bottom } = useSafeAreaInsets()
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <View
      role="region"
      aria-label="Call"
      className="gap-2 border-t border-hairline bg-card px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}>
      <View role="alert" accessible className="flex-row items-center gap-3 pb-1">
        <IconTile name="call-outline" onCard />
        <View className="flex-1">
          <Text variant="lead" numberOfLines={2}>
            {call.name}
          </Text>
          <Text variant="detail">{call.outcome ?? statuses[call.phase]}</Text>
        </View>
      </View>
      {call.phase === 'over' && call.offersDial && deskPhone !== '' && (
        <Button
          label={`Dial the desk: ${deskPhone}`}
          icon="keypad-outline"
          onPress={() => dial(deskPhone).then(hangUp, reportFailure)}
        />
      )}
      <Controls call={call} />
    </View>
  )
}

/** Docks under the screens, so that the app stays usable during a call. */
export function CallOverlay(): ReactElement | null {
  useEffect(listenForCalls, [])
  const call = useStore(callView)
  return call && <CallPanel call={call} />
}
