import { useState } from 'react'
import type { ReactElement } from 'react'

import { FormChips, FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { MomentField, momentIn, toMoment } from '@/components/common/MomentField'
import { Notice } from '@/components/common/Notice'
import { SwitchRow } from '@/components/common/Row'
import { doorOptions, WithDoors } from '@/components/doors/WithDoors'
import { ContactButton } from '@/components/passes/ContactButton'
import type { AccessPoint } from '@/domain/contracts/doors'
import { passInput } from '@/domain/contracts/passes'
import { usualDoors, usualVisit } from '@/domain/rules/grants'
import { addMinutes, minutesBetween } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { makePass } from '@/hooks/passes'
import { replaceWith } from '@/lib/navigation'
import { isAway } from '@/utils/when'

const edited = { shouldDirty: true }

function PassForm({ doors }: { doors: AccessPoint[] }): ReactElement {
  const view = useViewpoint()
  const zone = view.timeZone
  const moment = momentIn(zone)
  const [usual] = useState(() => usualVisit(view.now))
  const form = useSubmit({
    schema: passInput.extend({ from: moment, to: moment }),
    defaults: {
      guestName: '',
      guestPhone: '',
      from: toMoment(usual.from, zone),
      to: toMoment(usual.to, zone),
      accessPointIds: usualDoors(doors),
      singleEntry: false
    },
    send: makePass,
    onDone: ({ id }) => replaceWith('Pass', { id })
  })
  const from = useBinding({ form, name: 'from' })
  const to = useBinding({ form, name: 'to' })
  const singleEntry = useBinding({ form, name: 'singleEntry' })
  const [isEndChosen, setEndChosen] = useState(false)

  /** The end follows the start until it is chosen by hand. */
  function moveStart(value: string): void {
    from.onChange(value)
    const start = moment.safeParse(value).data
    if (start && !isEndChosen)
      to.onChange(toMoment(addMinutes(start, minutesBetween(usual.from, usual.to)), zone))
  }
  function chooseEnd(value: string): void {
    setEndChosen(true)
    to.onChange(value)
  }
  function fillFrom({ name, phone }: { name: string; phone: string }): void {
    form.setValue('guestPhone', phone, edited)
    if (!form.getValues('guestName')) form.setValue('guestName', name, edited)
  }

  return (
    <FormScreen form={form} action="Make pass" busyLabel="Making…">
      <FormField
        form={form}
        name="guestName"
        label="Guest’s name"
        icon="person-outline"
        autoCapitalize="words"
        autoFocus
      />
      <FormField
        form={form}
        name="guestPhone"
        label="Phone (optional)"
        icon="call-outline"
        inputMode="tel"
      />
      <ContactButton onPick={fillFrom} />
      {isAway(view) && <Notice icon="time-outline" message="Times are building time." />}
      <MomentField label="Start" min={view.today} {...from} onChange={moveStart} />
      <MomentField label="End" min={view.today} {...to} onChange={chooseEnd} />
      <FormChips
        form={form}
        name="accessPointIds"
        label="Doors"
        multiple
        options={doorOptions(doors)}
      />
      <SwitchRow
        title="Single entry"
        detail="The first scan at any door uses it up"
        value={singleEntry.value}
        onChange={singleEntry.onChange}
      />
    </FormScreen>
  )
}

export const NewPassScreen = (): ReactElement => (
  <WithDoors>{(doors) => <PassForm doors={doors} />}</WithDoors>
)
