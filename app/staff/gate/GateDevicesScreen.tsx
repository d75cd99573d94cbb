import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { GateDevice } from '@/domain/contracts/gate'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { unpairGate, useGateDevices } from '@/hooks/gate'
import { confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { pastLabel } from '@/utils/when'

async function offerUnpairing(device: GateDevice): Promise<void> {
  if (
    await confirm({
      title: `Unpair ${device.name}?`,
      message: 'It stops opening its door at once.',
      label: 'Unpair',
      danger: true
    })
  )
    await unpairGate(device)
}

export function GateDevicesScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useGateDevices()}
      empty={{
        icon: 'tablet-portrait-outline',
        title: 'No gate devices',
        detail:
          'Sign in on the phone or tablet that will stand at a door, and pair it here. Visitors then scan themselves in.'
      }}
      footer={<Button label="Pair this device" onPress={() => go('PairGate')} />}
      renderItem={(device) => (
        <Row
          icon="tablet-portrait-outline"
          title={device.name}
          detail={joinParts(device.accessPointName, `Paired ${pastLabel(device.pairedAt, view)}`)}
          action={
            <Chip
              label="Unpair"
              spokenLabel={`Unpair ${device.name}`}
              onPress={() => offerUnpairing(device)}
            />
          }
        />
      )}
    />
  )
}
