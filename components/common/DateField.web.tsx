import type { ReactElement } from 'react'

import { colors } from '@/constants/theme'

import type { DateFieldProps } from './DateField'
import { FieldBox, Labelled } from './Labelled'

const style = {
  flex: 1,
  minWidth: 0,
  padding: 4,
  color: colors.slate,
  fontSize: '1rem',
  // What react-native-web gives all other text.
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  background: 'none',
  outline: 'none'
}

export function DateField({
  label,
  mode = 'date',
  value,
  onChange,
  min,
  max,
  error
}: DateFieldProps): ReactElement {
  return (
    <Labelled label={label} error={error}>
      <FieldBox invalid={Boolean(error)}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          style={style}
        />
      </FieldBox>
    </Labelled>
  )
}
