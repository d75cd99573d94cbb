import type { ReactElement } from 'react'

import { FormChips, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Notice } from '@/components/common/Notice'
import { doorOptions, WithDoors } from '@/components/doors/WithDoors'
import { NotConnectedNotice } from '@/components/gate/NotConnectedNotice'
import type { AccessPoint } from '@/domain/contracts/doors'
import { pairingInput } from '@/domain/contracts/gate'
import { useSubmit } from '@/hooks/forms'
import { becomeGate } from '@/hooks/gate'

function PairingForm({ doors }: { doors: AccessPoint[] }): ReactElement {
  const form = useSubmit({
    schema: pairingInput,
    defaults: { name: '', accessPointId: '' },
    send: becomeGate
  })
  return (
    <FormScreen form={form} action="Turn this device into a gate" busyLabel="Pairing…">
      <NotConnectedNotice />
      <Notice message="This signs you out here. The device can then only scan codes and open its door, until you unpair it from another device." />
      <FormField
        form={form}
        name="name"
        label="Device name"
        icon="tablet-portrait-outline"
        placeholder="Front gate tablet"
      />
      <FormChips
        form={form}
        name="accessPointId"
        label="The door that it opens"
        options={doorOptions(doors)}
      />
    </FormScreen>
  )
}

export const PairGateScreen = (): ReactElement => (
  <WithDoors>{(doors) => <PairingForm doors={doors} />}</WithDoors>
)
