import { useState } from 'react'
import type { ReactElement } from 'react'

import type { FieldValues, Path } from 'react-hook-form'

import { Field } from '@/components/common/Field'
import { useBinding } from '@/components/common/FormField'
import { currencyDecimals } from '@/domain/rules/money'
import type { Form } from '@/hooks/forms'
import { useAccount } from '@/hooks/session'

/** NaN for anything but a plain amount, which the form's schema then refuses. */
function toMinorUnits(typed: string, decimals: number): number {
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(typed.trim()) ?? []
  return whole && fraction.length <= decimals ? Number(whole + fraction.padEnd(decimals, '0')) : NaN
}

/** Typed in the building's currency, and held in minor units. */
export function FormAmount<Values extends FieldValues, Parsed>({
  label,
  ...bound
}: {
  form: Form<Values, Parsed>
  name: Path<Values>
  label: string
}): ReactElement {
  const { currency } = useAccount().building
  const decimals = currencyDecimals(currency)
  const { value, onChange, error } = useBinding(bound)
  const [typed, setTyped] = useState(
    value === undefined ? '' : (value / 10 ** decimals).toFixed(decimals)
  )
  function type(text: string): void {
    setTyped(text)
    onChange(toMinorUnits(text, decimals))
  }
  return (
    <Field
      label={`${label} (${currency})`}
      keyboardType="decimal-pad"
      value={typed}
      onChangeText={type}
      error={error}
    />
  )
}
