import { useState } from 'react'
import type { ReactElement } from 'react'

import { TextInput, View } from 'react-native'

import OtpCells from 'react-native-otp-textinput'

import { colors } from '@/constants/theme'

import { Labelled } from './Labelled'

const CODE_LENGTH = 6
const cell = {
  flex: 1,
  width: 0,
  height: 56,
  margin: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 16,
  color: colors.slate
}

type Props = {
  value: string
  onChange: (code: string) => void
  onComplete: (code: string) => void
  error?: string
}

/** The library's cells take one digit each, so one clear input lies over them to take a paste or an autofill. */
export function CodeField({ value, onChange, onComplete, error }: Props): ReactElement {
  const [isFocused, setFocused] = useState(false)
  function type(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    onChange(code)
    if (code.length === CODE_LENGTH && code !== value) onComplete(code)
  }
  const borders = Array.from({ length: CODE_LENGTH }, (_, index) =>
    isFocused && index === value.length ? colors.link : error ? colors.danger : colors.outline
  )
  return (
    <Labelled label="Code" error={error}>
      <View>
        <View aria-hidden>
          <OtpCells
            key={value}
            disabled
            tabIndex={-1}
            defaultValue={value}
            inputCount={CODE_LENGTH}
            tintColor={borders}
            offTintColor={borders}
            containerStyle={{ gap: 8 }}
            textInputStyle={cell}
          />
        </View>
        <TextInput
          aria-label="Code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          selectionColor="transparent"
          // iOS sends no touches to a view that is fully transparent.
          className="absolute inset-0 text-base text-transparent opacity-[0.02]"
        />
      </View>
    </Labelled>
  )
}
