import type { ReactElement } from 'react'

import { View } from 'react-native'

import { z } from 'zod'

import { FormDialog } from '@/components/common/FormDialog'
import { FormChips, useBinding } from '@/components/common/FormField'
import { Labelled } from '@/components/common/Labelled'
import type { User } from '@/domain/contracts/auth'
import { approvalInput } from '@/domain/contracts/people'
import type { Unit } from '@/domain/contracts/people'
import { approveUser } from '@/hooks/desk'
import { useSubmit } from '@/hooks/forms'
import { toast } from '@/lib/toast'

import { CheckRow } from './CheckRow'
import { UnitPicker } from './UnitPicker'
import { useUnitField } from './useUnitField'

const roles = [
  { value: 'resident', label: 'Resident (owner)' },
  { value: 'tenant', label: 'Tenant' }
]

const START = 'start'
const START_ELSEWHERE = 'start elsewhere'

/** `household` is the id of one to join, or one of the two ways to start one. */
const approval = approvalInput
  .pick({ unitId: true, role: true })
  .extend({ household: z.string().min(1, 'Choose a household.') })

/** A unit has at most one household that lives in it, and one of an owner who does not. */
function householdChoices({
  households
}: Unit): { value: string; title: string; detail: string }[] {
  return [false, true].map((elsewhere) => {
    const existing = households.find(({ livesElsewhere }) => livesElsewhere === elsewhere)
    if (existing)
      return {
        value: existing.id,
        title: `Join ${existing.people.map(({ name }) => name).join(', ') || 'the household'}`,
        detail: elsewhere
          ? 'The owner’s household, which lives elsewhere'
          : 'Shares their parcels, doors and charges'
      }
    return elsewhere
      ? {
          value: START_ELSEWHERE,
          title: 'Owner who lives elsewhere',
          detail: 'Votes and reads updates, and nothing more'
        }
      : { value: START, title: 'Start a household', detail: 'Lives in the unit' }
  })
}

export function ApprovalDialog({
  person,
  onClose
}: {
  person: User
  onClose: () => void
}): ReactElement {
  const form = useSubmit({
    schema: approval,
    defaults: { unitId: '', role: person.role === 'tenant' ? 'tenant' : 'resident', household: '' },
    send: ({ household, ...link }) =>
      approveUser(person.id, {
        ...link,
        livesElsewhere: household === START_ELSEWHERE,
        householdId: household === START || household === START_ELSEWHERE ? undefined : household
      }),
    onDone({ name, unitNumber }) {
      toast({ title: `${name} is linked to unit ${unitNumber}` })
      onClose()
    }
  })
  const unit = useUnitField(form, 'unitId')
  const household = useBinding({ form, name: 'household' })
  function pickUnit(next: Unit | null): void {
    unit.onChange(next)
    // Joining shows a household's data to a newcomer, so it is never the default.
    household.onChange(
      next && householdChoices(next).some(({ value }) => value === START) ? START : ''
    )
  }
  return (
    <FormDialog
      form={form}
      title={`Approve ${person.name}`}
      message={`Asked for unit ${person.requestedUnit}`}
      action="Approve"
      onClose={onClose}>
      <UnitPicker {...unit} onChange={pickUnit} firstSearch={person.requestedUnit ?? ''} />
      <FormChips form={form} name="role" label="Role" options={roles} />
      {unit.value && (
        <Labelled
          label="Household"
          hint={
            unit.value.households.some(({ livesElsewhere }) => !livesElsewhere)
              ? 'If they replace the people who live there, move those out under Manage first.'
              : undefined
          }
          error={household.error}>
          <View role="radiogroup" aria-label="Household">
            {householdChoices(unit.value).map(({ value, ...words }) => (
              <CheckRow
                key={value}
                {...words}
                role="radio"
                checked={value === household.value}
                onPress={() => household.onChange(value)}
              />
            ))}
          </View>
        </Labelled>
      )}
    </FormDialog>
  )
}
