import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from './Chip'
import { Labelled } from './Labelled'

export type Option<Value> = { value: Value; label: string; disabled?: boolean }

type Props<Value> = {
  label: string
  options: readonly Option<Value>[]
  error?: string
  hideLabel?: boolean
} & (
  | { multiple?: false; value: Value | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: Value[]; onChange: (value: Value[]) => void }
)

/** One of several, or with `multiple` any of several. With `hideLabel` it serves as a list's tabs or filter. */
export function ChipGroup<Value extends string | number | boolean>(
  props: Props<Value>
): ReactElement {
  const { label, options, error, hideLabel } = props
  const isChosen = (value: Value): boolean =>
    props.multiple ? props.value.includes(value) : props.value === value
  function pick(value: Value): void {
    if (!props.multiple) props.onChange(value)
    else
      props.onChange(
        isChosen(value) ? props.value.filter((each) => each !== value) : [...props.value, value]
      )
  }
  return (
    <Labelled label={hideLabel ? undefined : label} error={error}>
      <View
        role={props.multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-2">
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            role={props.multiple ? 'checkbox' : 'radio'}
            filled={isChosen(value)}
            onPress={() => pick(value)}
          />
        ))}
      </View>
    </Labelled>
  )
}
