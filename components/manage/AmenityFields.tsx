import type { ReactElement } from 'react'

import { useFieldArray, useWatch } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { FormAmount } from '@/components/common/FormAmount'
import { FormChips, FormField } from '@/components/common/FormField'
import { MAX_CATERING_OPTIONS } from '@/domain/contracts/manage'
import type { AmenityInput } from '@/domain/contracts/manage'
import { amenityTypes } from '@/domain/contracts/vocabulary'
import { ingredients } from '@/domain/rules/diet'
import { sentenceCase } from '@/domain/rules/wording'
import type { Form } from '@/hooks/forms'

import { FormWholeNumber } from './FormInputs'

const asOption = (value: string): { value: string; label: string } => ({
  value,
  label: sentenceCase(value)
})

export function AmenityFields({ form }: { form: Form<AmenityInput> }): ReactElement {
  const isCinema = useWatch({ control: form.control, name: 'type' }) === 'cinema'
  const catering = useFieldArray({ control: form.control, name: 'catering', keyName: 'key' })
  return (
    <>
      <FormChips form={form} name="type" label="Type" options={amenityTypes.map(asOption)} />
      <FormWholeNumber
        form={form}
        name="capacity"
        label={isCinema ? 'Seats' : 'People it holds'}
        hint={isCinema ? 'Residents book seats by number.' : 'One booking takes all of it.'}
      />
      <FormWholeNumber form={form} name="slotMin" label="Slot length in minutes" />
      {catering.fields.map(({ key }, index) => (
        <Card key={key} className="gap-3">
          <FormField
            form={form}
            name={`catering.${index}.name`}
            label={`Catering item ${index + 1}`}
          />
          <FormAmount form={form} name={`catering.${index}.price`} label="Price" />
          <FormChips
            form={form}
            name={`catering.${index}.contains`}
            label="Contains"
            multiple
            options={ingredients.map(asOption)}
          />
          <Button
            label={`Remove item ${index + 1}`}
            look="danger"
            onPress={() => catering.remove(index)}
          />
        </Card>
      ))}
      <Button
        label="Add a catering item"
        icon="add"
        look="secondary"
        disabled={catering.fields.length >= MAX_CATERING_OPTIONS}
        onPress={() => catering.append({ name: '', price: 0, contains: [] })}
      />
    </>
  )
}
