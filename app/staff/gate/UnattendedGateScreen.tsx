import type { ReactElement } from 'react'

import { Unloaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { Scanner } from '@/components/gate/Scanner'
import { usePairedDoor } from '@/hooks/gate'
import { useAccount } from '@/hooks/session'

/** Has no way out, since anyone can touch it: a manager unpairs it from another device. */
export function UnattendedGateScreen(): ReactElement {
  const { building } = useAccount()
  const door = usePairedDoor()
  return (
    <Screen title={`Welcome to ${building.name}`}>
      {door.data ? (
        <>
          <Text tone="muted">
            {door.data.name}: show your QR code to the camera, or type your code.
          </Text>
          <Scanner unattended accessPointId={door.data.id} />
        </>
      ) : (
        <Unloaded read={door} />
      )}
    </Screen>
  )
}
