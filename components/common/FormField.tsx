import { useEffect } from 'react'
import type { ComponentProps, ReactElement } from 'react'

import { useController } from 'react-hook-form'
import type { FieldValues, Path, UseControllerReturn } from 'react-hook-form'

import type { Form } from '@/hooks/forms'

import { ChipGroup } from './ChipGroup'
import type { Option } from './ChipGroup'
import { DateField } from './DateField'
import { Field } from './Field'
import type { FieldProps } from './Field'

type Bound<Values extends FieldValues, Parsed> = { form: Form<Values, Parsed>; name: Path<Values> }

function useShownField<Values extends FieldValues, Parsed>({
  form: { control, shownFields },
  name
}: Bound<Values, Parsed>): UseControllerReturn<Values> {
  useEffect(() => {
    shownFields.add(name)
    return () => void shownFields.delete(name)
  }, [shownFields, name])
  return useController({ control, name })
}

/** The `value`, `onChange` and `error` of a form's field, for any control. */
export function useBinding<Values extends FieldValues, Parsed>({
  form,
  name
}: Bound<Values, Parsed>): {
  value: never
  onChange: (value: unknown) => void
  error: string | undefined
} {
  const { field, fieldState } = useShownField({ form, name })
  return { value: field.value as never, onChange: field.onChange, error: fieldState.error?.message }
}

export function FormField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & FieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState
  } = useShownField({ form, name })
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

export function FormChips<Values extends FieldValues, Parsed>({
  form,
  name,
  multiple,
  ...props
}: Bound<Values, Parsed> & {
  label: string
  options: readonly Option<string | number | boolean>[]
  multiple?: true
}): ReactElement {
  return <ChipGroup {...props} multiple={multiple as true} {...useBinding({ form, name })} />
}

export function FormDate<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> &
  Pick<ComponentProps<typeof DateField>, 'label' | 'mode' | 'min' | 'max'>): ReactElement {
  return <DateField {...props} {...useBinding({ form, name })} />
}
