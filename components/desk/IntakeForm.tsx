import { useState } from 'react'
import type { ReactElement } from 'react'

import { useWatch } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { FormField, useBinding } from '@/components/common/FormField'
import { Notice } from '@/components/common/Notice'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { handlingLine } from '@/components/diary/kinds/parcel'
import { intakeInput } from '@/domain/contracts/parcels'
import type { Parcel } from '@/domain/contracts/parcels'
import type { Unit } from '@/domain/contracts/people'
import { byStart } from '@/domain/rules/diary'
import { countOf, joinParts } from '@/domain/rules/wording'
import { logParcel, useExpectedParcels } from '@/hooks/desk'
import { useSubmit } from '@/hooks/forms'

import { parcelName } from './DeskParcelRow'
import { ExpectedParcels } from './ExpectedParcels'
import { PhotoField } from './PhotoField'
import { SuggestedField } from './SuggestedField'
import { namesLivingIn, UnitPicker } from './UnitPicker'
import { useUnitField } from './useUnitField'

const carriers = ['UPS', 'USPS', 'FedEx', 'DHL', 'Amazon']

/** `ticked` is what staff chose; until they do, it is the earliest parcel expected from this carrier. */
function matchOf(
  expected: Parcel[],
  carrier: string,
  ticked: Parcel | null | undefined
): Parcel | undefined {
  if (ticked !== undefined) return ticked ?? undefined
  return [...expected]
    .sort(byStart)
    .find((parcel) => parcel.carrier.toLowerCase() === carrier.trim().toLowerCase())
}

type Props = { logged: Parcel[]; onLogged: (parcel: Parcel) => void }

export function IntakeForm({ logged, onLogged }: Props): ReactElement {
  const last = logged.at(-1)
  const [ticked, setTicked] = useState<Parcel | null>()
  const form = useSubmit({
    schema: intakeInput,
    // A van brings many, and they go on one shelf.
    defaults: {
      unitId: '',
      carrier: last?.carrier ?? '',
      shelf: last?.shelf ?? '',
      addressee: '',
      photo: ''
    },
    send: (label): Promise<Parcel> => logParcel({ ...label, expectedId: match?.id }),
    onDone: onLogged
  })
  const unit = useUnitField(form, 'unitId')
  const photo = useBinding({ form, name: 'photo' })
  const expected = useExpectedParcels(unit.value?.id)
  const match = matchOf(
    expected.data ?? [],
    useWatch({ control: form.control, name: 'carrier' }),
    ticked
  )

  function pickUnit(next: Unit | null): void {
    unit.onChange(next)
    setTicked(undefined)
  }
  function tick(parcel: Parcel | null): void {
    setTicked(parcel)
    if (parcel) form.setValue('carrier', parcel.carrier, { shouldValidate: true })
  }
  return (
    <Screen
      problem={form.problem}
      footer={
        <>
          {last && (
            <Text variant="detail" role="status">
              {joinParts(
                `${countOf(logged.length, 'parcel')} logged. Last: ${parcelName(last)}`,
                handlingLine(last)
              )}
            </Text>
          )}
          <Button
            label="Log parcel"
            busyLabel="Logging…"
            busy={form.busy}
            disabled={unit.value !== null && !expected.data && !expected.error}
            onPress={form.submit}
          />
        </>
      }>
      <UnitPicker {...unit} onChange={pickUnit} autoFocus />
      <SuggestedField form={form} name="carrier" label="Carrier" suggestions={carriers} />
      {expected.error && (
        <Notice message="The parcels that this unit expects could not be checked." />
      )}
      {expected.data?.length ? (
        <ExpectedParcels parcels={expected.data} value={match} onChange={tick} />
      ) : null}
      <SuggestedField
        form={form}
        name="addressee"
        label="Addressed to (optional)"
        suggestions={unit.value ? namesLivingIn(unit.value) : []}
      />
      <FormField
        form={form}
        name="shelf"
        label="Shelf (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <PhotoField {...photo} />
    </Screen>
  )
}
