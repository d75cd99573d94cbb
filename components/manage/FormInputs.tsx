import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import type { FieldValues, Path } from 'react-hook-form'

import { Field } from '@/components/common/Field'
import type { FieldProps } from '@/components/common/Field'
import { useBinding } from '@/components/common/FormField'
import { Icon } from '@/components/common/Icon'
import { Labelled } from '@/components/common/Labelled'
import { Row, SwitchRow } from '@/components/common/Row'
import { Stepper } from '@/components/common/Stepper'
import { Touch } from '@/components/common/Touch'
import { outlined } from '@/constants/icons'
import { catalogIcons } from '@/domain/contracts/vocabulary'
import { formatHour } from '@/domain/rules/wording'
import type { Form } from '@/hooks/forms'
import { useAccount } from '@/hooks/session'

type Props<Values extends FieldValues, Parsed> = {
  form: Form<Values, Parsed>
  name: Path<Values>
  label: string
}

/** Anything but a whole number is held as NaN, which the form's schema refuses. */
export function FormWholeNumber<Values extends FieldValues, Parsed>({
  form,
  name,
  ...field
}: Props<Values, Parsed> & FieldProps): ReactElement {
  const { value, onChange, error } = useBinding({ form, name })
  const [typed, setTyped] = useState(String(value ?? ''))
  function type(text: string): void {
    setTyped(text)
    onChange(/^-?\d+$/.test(text.trim()) ? Number(text) : NaN)
  }
  return (
    <Field keyboardType="number-pad" value={typed} onChangeText={type} error={error} {...field} />
  )
}

export function FormSwitch<Values extends FieldValues, Parsed>({
  label,
  detail,
  ...bound
}: Props<Values, Parsed> & { detail: string }): ReactElement {
  const { value, onChange } = useBinding(bound)
  return <SwitchRow title={label} detail={detail} value={value} onChange={onChange} />
}

export function FormHour<Values extends FieldValues, Parsed>({
  label,
  min,
  max,
  ...bound
}: Props<Values, Parsed> & { min: number; max: number }): ReactElement {
  const { locale } = useAccount().building
  const { value, onChange, error } = useBinding(bound)
  return (
    <Labelled error={error}>
      <Row
        title={label}
        detail={formatHour(value, locale)}
        trailing={<Stepper label={label} value={value} onChange={onChange} min={min} max={max} />}
      />
    </Labelled>
  )
}

export function FormIcon<Values extends FieldValues, Parsed>({
  label,
  ...bound
}: Props<Values, Parsed>): ReactElement {
  const { value, onChange } = useBinding(bound)
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {catalogIcons.map((icon) => (
          <Touch
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className={`h-11 w-11 items-center justify-center rounded-xl ${icon === value ? 'bg-slate' : 'bg-card'}`}>
            <Icon name={outlined(icon)} color={icon === value ? 'white' : 'slate'} />
          </Touch>
        ))}
      </View>
    </Labelled>
  )
}
