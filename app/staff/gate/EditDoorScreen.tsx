import type { ReactElement } from 'react'

import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Facts } from '@/components/common/Facts'
import { FormChips, FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { SwitchRow } from '@/components/common/Row'
import { floorKeypad, typedFloor } from '@/components/doors/floorInput'
import { EditingListed } from '@/components/manage/Editing'
import { accessPointInput } from '@/domain/contracts/doors'
import type { ManagedAccessPoint } from '@/domain/contracts/doors'
import { saveDoor, setDoorActive, useManagedDoors } from '@/hooks/doors'
import { useSubmit } from '@/hooks/forms'
import { confirm } from '@/lib/dialog'
import { goBackTo } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const schema = accessPointInput.extend({
  floor: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedFloor.nullable())
})
const kinds = [
  { value: 'door', label: 'Door' },
  { value: 'elevator', label: 'Elevator floor' }
]
const audiences = [
  { value: true, label: 'Everyone who lives here' },
  { value: false, label: 'Only its floor' }
]

async function offerRetiring(door: ManagedAccessPoint): Promise<void> {
  const message = `Nobody can open it from the app or with a code any more. Its log is kept. Passes and keycards that include it: ${door.activeGrants}.`
  if (await confirm({ title: `Retire ${door.name}?`, message, label: 'Retire', danger: true }))
    await setDoorActive(door, false)
}

function DoorForm({ door }: { door?: ManagedAccessPoint }): ReactElement {
  const form = useSubmit({
    schema,
    defaults: {
      name: '',
      kind: 'door',
      common: true,
      forGuests: true,
      ...door,
      floor: String(door?.floor ?? '')
    },
    send: (values) => saveDoor(door?.id, values),
    onDone: () => goBackTo('ManageDoors')
  })
  const forGuests = useBinding({ form, name: 'forGuests' })
  return (
    <FormScreen form={form}>
      <FormField form={form} name="name" label="Name" icon="key-outline" placeholder="Front gate" />
      <FormChips form={form} name="kind" label="Kind" options={kinds} />
      <FormChips form={form} name="common" label="Who may open it" options={audiences} />
      <FormField
        form={form}
        name="floor"
        label="Floor"
        hint="Optional for a door that everyone may open."
        {...floorKeypad}
      />
      <SwitchRow
        title="Guests use it"
        detail="Chosen in advance on new passes and keycards"
        value={forGuests.value}
        onChange={forGuests.onChange}
      />
      {door && <Facts facts={[['Its id at the door controller', door.id]]} />}
      {door?.active === true && (
        <Button label="Retire this door" look="danger" onPress={() => offerRetiring(door)} />
      )}
      {door?.active === false && (
        <Button label="Bring it back" look="secondary" onPress={() => setDoorActive(door, true)} />
      )}
    </FormScreen>
  )
}

export const EditDoorScreen = ({ route }: ScreenProps<'EditDoor'>): ReactElement => (
  <EditingListed list={useManagedDoors()} id={route.params?.id}>
    {(door) => <DoorForm door={door} />}
  </EditingListed>
)
