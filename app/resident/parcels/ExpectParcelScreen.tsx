import type { ReactElement } from 'react'

import { FormChips, FormDate, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { expectedParcelInput } from '@/domain/contracts/parcels'
import { handlingLabels, parcelHandlings } from '@/domain/contracts/vocabulary'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { expectParcel } from '@/hooks/parcels'
import { goBackTo } from '@/lib/navigation'

const handlings = parcelHandlings.map((value) => ({ value, label: handlingLabels[value] }))

export function ExpectParcelScreen(): ReactElement {
  const { today } = useViewpoint()
  const form = useSubmit({
    schema: expectedParcelInput,
    defaults: { carrier: '', expectedOn: today, handling: 'none', instructions: '' },
    send: expectParcel,
    onDone: () => goBackTo('Parcels', { list: 'expected' })
  })
  return (
    <FormScreen form={form} action="Tell the desk" busyLabel="Sending…">
      <FormField
        form={form}
        name="carrier"
        label="Carrier"
        icon="cube-outline"
        placeholder="UPS, FedEx, a florist…"
        autoCapitalize="words"
      />
      <FormDate form={form} name="expectedOn" label="Expected on" min={today} />
      <FormChips form={form} name="handling" label="When it arrives" options={handlings} />
      <FormField form={form} name="instructions" label="Instructions (optional)" multiline />
    </FormScreen>
  )
}
