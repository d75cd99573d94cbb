import { useCallback, useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'

import { Platform } from 'react-native'

import DateTimePicker from '@react-native-community/datetimepicker'

import { formatLongDate, formatMinute } from '@/domain/rules/wording'
import { useAccount } from '@/hooks/session'

import { FieldBox, Labelled } from './Labelled'
import { Text } from './Text'
import { Touch } from './Touch'

/** The value is `YYYY-MM-DD`, or `HH:mm` for a time. Neither has a zone: callers read them as the building's. */
export type DateFieldProps = {
  label: string
  mode?: 'date' | 'time'
  value: string
  onChange: (value: string) => void
  min?: string
  max?: string
  error?: string
}

const twoDigits = (part: number): string => String(part).padStart(2, '0')

// The picker works in the phone's zone, so values cross it as the phone's own wall-clock time.
const modes = {
  date: {
    icon: 'calendar-outline',
    read: (value: string) => new Date(`${value}T12:00`),
    write: (date: Date) =>
      `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
  },
  time: {
    icon: 'time-outline',
    read: (value: string) => new Date(`2000-01-15T${value}`),
    write: (date: Date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`
  }
} as const

export function DateField({
  label,
  mode = 'date',
  value,
  onChange,
  min,
  max,
  error
}: DateFieldProps): ReactElement {
  const { locale } = useAccount().building
  const [isOpen, setOpen] = useState(false)
  const { icon, read, write } = modes[mode]
  const [mountedAt] = useState(() => new Date())
  const date = value ? read(value) : mountedAt

  // Android's open dialog jumps back to `value` whenever it is given a new handler or a new value.
  const latestOnChange = useRef(onChange)
  useEffect(() => void (latestOnChange.current = onChange))
  const close = useCallback(() => setOpen(false), [])
  const pick = useCallback(
    (_event: unknown, picked: Date) => {
      // Android's picker is a dialog that closes itself; the iOS wheel stays while it is turned.
      setOpen(Platform.OS === 'ios' && mode === 'time')
      latestOnChange.current(write(picked))
    },
    [mode, write]
  )

  const shown = !value
    ? 'Choose'
    : mode === 'date'
      ? `${formatLongDate(value)} ${date.getFullYear()}`
      : formatMinute(date.getHours() * 60 + date.getMinutes(), locale)
  return (
    <Labelled label={label} error={error}>
      <FieldBox icon={icon} invalid={Boolean(error)}>
        <Touch
          aria-label={`${label}: ${shown}`}
          onPress={() => setOpen(!isOpen)}
          className="flex-1 justify-center px-1">
          <Text>{shown}</Text>
        </Touch>
      </FieldBox>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={Platform.select({ ios: mode === 'date' ? 'inline' : 'spinner' })}
          value={date}
          minimumDate={min ? read(min) : undefined}
          maximumDate={max ? read(max) : undefined}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </Labelled>
  )
}
