import type { ReactElement } from 'react'

import { FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Editing } from '@/components/manage/Editing'
import { FormWholeNumber } from '@/components/manage/FormInputs'
import { unitInput } from '@/domain/contracts/manage'
import type { UnitDetail } from '@/domain/contracts/manage'
import { useSubmit } from '@/hooks/forms'
import { saveUnit, useUnit } from '@/hooks/manage'
import { goBack } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'
import { toast } from '@/lib/toast'

function UnitForm({ unit }: { unit?: UnitDetail }): ReactElement {
  const form = useSubmit({
    schema: unitInput,
    defaults: { number: unit?.number ?? '', floor: unit?.floor },
    send: (input) => saveUnit(unit?.id, input),
    onDone: ({ number }) => {
      toast({ title: `Unit ${number} is saved` })
      goBack()
    }
  })
  return (
    <FormScreen form={form}>
      <FormField
        form={form}
        name="number"
        label="Unit number"
        placeholder="4B"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormWholeNumber
        form={form}
        name="floor"
        label="Floor"
        hint="Its residents can send the elevator here."
        keyboardType="numbers-and-punctuation"
      />
    </FormScreen>
  )
}

const SavedUnitForm = ({ id }: { id: string }): ReactElement => (
  <Editing read={useUnit(id)}>{(unit) => <UnitForm unit={unit} />}</Editing>
)

export function EditUnitScreen({ route }: ScreenProps<'EditUnit'>): ReactElement {
  const id = route.params?.id
  return id ? <SavedUnitForm id={id} /> : <UnitForm />
}
