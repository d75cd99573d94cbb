import type { ReactElement } from 'react'

import { useWatch } from 'react-hook-form'

import { FormChips, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Text } from '@/components/common/Text'
import { floorKeypad, typedFloor } from '@/components/doors/floorInput'
import { elevatorInput } from '@/domain/contracts/doors'
import { floorsFrom } from '@/domain/rules/grants'
import { countOf } from '@/domain/rules/wording'
import { addElevator } from '@/hooks/doors'
import { useSubmit } from '@/hooks/forms'
import { goBackTo } from '@/lib/navigation'
import { toast } from '@/lib/toast'

const schema = elevatorInput.extend({ lowestFloor: typedFloor, highestFloor: typedFloor })

export function AddElevatorScreen(): ReactElement {
  const form = useSubmit({
    schema,
    defaults: { name: 'Elevator', lowestFloor: '1', highestFloor: '', commonFloors: [1] },
    send: addElevator,
    onDone({ items }) {
      toast({ title: `${countOf(items.length, 'floor')} added` })
      goBackTo('ManageDoors')
    }
  })
  const [lowest, highest] = useWatch({
    control: form.control,
    name: ['lowestFloor', 'highestFloor']
  }).map((typed) => typedFloor.safeParse(typed).data)
  const floors = lowest === undefined || highest === undefined ? [] : floorsFrom(lowest, highest)
  return (
    <FormScreen form={form} action="Add floors" busyLabel="Adding…">
      <Text tone="muted">
        Each resident gets a button for their own floor, and for the common floors.
      </Text>
      <FormField form={form} name="name" label="Name" icon="swap-vertical-outline" />
      <FormField form={form} name="lowestFloor" label="Lowest floor" {...floorKeypad} />
      <FormField form={form} name="highestFloor" label="Highest floor" {...floorKeypad} />
      {floors.length > 0 && (
        <FormChips
          form={form}
          name="commonFloors"
          label="Common floors"
          multiple
          options={floors.map((value) => ({ value, label: `Floor ${value}` }))}
        />
      )}
    </FormScreen>
  )
}
