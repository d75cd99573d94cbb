import { useState } from 'react'

import type { FieldValues, Path } from 'react-hook-form'

import { useBinding } from '@/components/common/FormField'
import type { Unit } from '@/domain/contracts/people'
import type { Form } from '@/hooks/forms'

/** Binds a `UnitPicker`, which shows a whole unit, to a field that holds only its id. */
export function useUnitField<Values extends FieldValues, Parsed>(
  form: Form<Values, Parsed>,
  name: Path<Values>
): { value: Unit | null; onChange: (unit: Unit | null) => void; error: string | undefined } {
  const [unit, setUnit] = useState<Unit | null>(null)
  const { value, onChange, error } = useBinding({ form, name })
  return {
    value: unit?.id === value ? unit : null,
    error,
    onChange(next) {
      setUnit(next)
      onChange(next?.id ?? '')
    }
  }
}
