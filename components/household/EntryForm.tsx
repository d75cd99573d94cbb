import { useEffect } from 'react'
import type { ReactElement } from 'react'

import { useNavigation } from '@react-navigation/native'

import { Field } from '@/components/common/Field'
import { FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { entryInput } from '@/domain/contracts/household'
import type { EntryKind, HouseholdEntry } from '@/domain/contracts/household'
import { canBeMember, detailOf } from '@/domain/rules/household'
import { useSubmit } from '@/hooks/forms'
import { saveEntry } from '@/hooks/household'
import { goBack } from '@/lib/navigation'

import { DeleteEntryButton } from './DeleteEntryButton'
import { kindWords } from './kinds'
import { Membership } from './Membership'

const detailFields = {
  species: { label: 'Species', placeholder: 'Dog, cat…', autoCapitalize: 'sentences' },
  plate: { label: 'Plate', autoCapitalize: 'characters', autoCorrect: false },
  job: {
    label: 'Job (optional)',
    placeholder: 'Housekeeper, dog-walker…',
    autoCapitalize: 'sentences'
  }
} as const

/** Adds an entry of this kind, or edits `entry`, then goes back to whichever screen opened it. */
export function EntryForm({
  kind,
  entry
}: {
  kind: EntryKind
  entry?: HouseholdEntry
}): ReactElement {
  const { noun, icon, example } = kindWords[kind]
  const detail = detailOf[kind]
  const form = useSubmit({
    schema: entryInput,
    defaults: {
      kind,
      name: entry?.name ?? '',
      details: detail ? { [detail]: entry?.details[detail] ?? '' } : {},
      birthYear: entry?.birthYear ?? null
    },
    send: (values) => saveEntry(values, entry?.id),
    onDone: goBack
  })
  const year = useBinding({ form, name: 'birthYear' })
  const navigation = useNavigation()
  const title = `${entry ? 'Edit' : 'Add'} ${noun}`
  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  return (
    <FormScreen form={form}>
      <FormField
        form={form}
        name="name"
        label="Name"
        icon={icon}
        placeholder={example}
        autoCapitalize="words"
      />
      {detail && <FormField form={form} name={`details.${detail}`} {...detailFields[detail]} />}
      {canBeMember(kind) && (
        <Field
          label="Birth year (optional)"
          inputMode="numeric"
          maxLength={4}
          value={String(year.value ?? '')}
          error={year.error}
          onChangeText={(typed) => year.onChange(Number(typed.replace(/\D/g, '')) || null)}
        />
      )}
      {entry && canBeMember(kind) && <Membership entry={entry} />}
      {entry && <DeleteEntryButton entry={entry} onDeleted={() => form.reset()} />}
    </FormScreen>
  )
}
