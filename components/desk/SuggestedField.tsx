import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import type { FieldValues, Path, PathValue } from 'react-hook-form'

import { ChipGroup } from '@/components/common/ChipGroup'
import { FormField } from '@/components/common/FormField'
import type { Form } from '@/hooks/forms'

type Props<Values extends FieldValues, Parsed> = {
  form: Form<Values, Parsed>
  name: Path<Values>
  label: string
  suggestions: string[]
}

/** A name that is typed, or filled in by a chip. */
export function SuggestedField<Values extends FieldValues, Parsed>({
  suggestions,
  ...field
}: Props<Values, Parsed>): ReactElement {
  const { form, name } = field
  const typed: string = useWatch({ control: form.control, name })
  const options = [...new Set(suggestions)]
    .filter(Boolean)
    .map((value) => ({ value, label: value }))
  return (
    <View className="gap-1">
      <FormField {...field} autoCapitalize="words" autoCorrect={false} />
      {options.length > 0 && (
        <ChipGroup
          label="Suggestions"
          hideLabel
          options={options}
          value={typed}
          onChange={(value) =>
            form.setValue(name, value as PathValue<Values, Path<Values>>, {
              shouldDirty: true,
              shouldValidate: true
            })
          }
        />
      )}
    </View>
  )
}
