import type { ReactElement, Ref } from 'react'

import { TextInput } from 'react-native'
import type { TextInputProps } from 'react-native'

import type { IconName } from '@/constants/icons'
import { colors } from '@/constants/theme'

import { FieldBox, Labelled } from './Labelled'

export type FieldProps = TextInputProps & {
  label: string
  icon?: IconName
  hint?: string
  error?: string
  ref?: Ref<TextInput>
}

export function Field({ label, icon, hint, error, ...input }: FieldProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <FieldBox icon={icon} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-1 text-base text-slate web:outline-none ${input.multiline ? 'min-h-24 py-4' : ''}`}
          {...input}
        />
      </FieldBox>
    </Labelled>
  )
}
