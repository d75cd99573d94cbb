import type { ReactElement } from 'react'

import { useController } from 'react-hook-form'

import { ChipGroup } from '@/components/common/ChipGroup'
import { FormAmount } from '@/components/common/FormAmount'
import { FormField } from '@/components/common/FormField'
import type { ServiceInput } from '@/domain/contracts/manage'
import type { Form } from '@/hooks/forms'

import { FormWholeNumber } from './FormInputs'

const subjects = [
  { value: 'home', label: 'The household' },
  { value: 'pet', label: 'A pet' },
  { value: 'vehicle', label: 'A vehicle' }
] as const

export function ServiceFields({ form }: { form: Form<ServiceInput> }): ReactElement {
  const { value: forKind, onChange } = useController({
    control: form.control,
    name: 'forKind'
  }).field
  return (
    <>
      <FormAmount form={form} name="price" label="Price" />
      <FormWholeNumber form={form} name="durationMin" label="Length in minutes" />
      <FormWholeNumber form={form} name="jobsPerSlot" label="Jobs at the same time" />
      <ChipGroup
        label="It is for"
        options={subjects}
        value={forKind ?? 'home'}
        onChange={(subject) => onChange(subject === 'home' ? null : subject)}
      />
      {forKind === 'pet' && (
        <FormField form={form} name="forSpecies" label="Species (optional)" placeholder="Dog" />
      )}
    </>
  )
}
