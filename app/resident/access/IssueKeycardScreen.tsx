import type { ReactElement } from 'react'

import { FormChips, FormDate, FormField } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Notice } from '@/components/common/Notice'
import { Text } from '@/components/common/Text'
import { doorOptions, WithDoors } from '@/components/doors/WithDoors'
import { NotAllowed } from '@/components/keycards/NotAllowed'
import type { AccessPoint } from '@/domain/contracts/doors'
import { keycardInput } from '@/domain/contracts/keycards'
import { lastKeycardDay, shortWeekdays, usualDoors } from '@/domain/rules/grants'
import { addCalendarMonths } from '@/domain/rules/time'
import { useViewpoint } from '@/hooks/clock'
import { useSubmit } from '@/hooks/forms'
import { useEntries } from '@/hooks/household'
import { issueKeycard, useKeycards } from '@/hooks/keycards'
import { hasCode } from '@/lib/api/errors'
import { replaceWith } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'
import { isAway } from '@/utils/when'

const USUAL_MONTHS = 3
const weekdays = shortWeekdays.map((label, value) => ({ label, value }))

function KeycardForm({ entryId, doors }: { entryId: string; doors: AccessPoint[] }): ReactElement {
  const view = useViewpoint()
  const holder = useEntries('staff').data?.find(({ id }) => id === entryId)
  const form = useSubmit({
    schema: keycardInput,
    defaults: {
      entryId,
      weekdays: [1, 2, 3, 4, 5],
      startTime: '09:00',
      endTime: '17:00',
      expiresOn: addCalendarMonths(view.today, USUAL_MONTHS),
      accessPointIds: usualDoors(doors),
      cardNumber: ''
    },
    send: issueKeycard,
    onDone: ({ id }) => replaceWith('Keycard', { id })
  })
  return (
    <FormScreen form={form} action="Issue keycard" busyLabel="Issuing…">
      {holder && <Text variant="section">For {holder.name}</Text>}
      {isAway(view) && <Notice icon="time-outline" message="Times are building time." />}
      <FormChips form={form} name="weekdays" label="Days" multiple options={weekdays} />
      <FormDate form={form} name="startTime" label="From" mode="time" />
      <FormDate form={form} name="endTime" label="Until" mode="time" />
      <Text variant="detail">
        Hours that run past midnight count for the day on which they start.
      </Text>
      <FormDate
        form={form}
        name="expiresOn"
        label="Last day"
        min={view.today}
        max={lastKeycardDay(view.today)}
      />
      <FormChips
        form={form}
        name="accessPointIds"
        label="Doors"
        multiple
        options={doorOptions(doors)}
      />
      <FormField
        form={form}
        name="cardNumber"
        label="Card number (optional)"
        hint="The number on a physical card, which the gate then accepts too."
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  )
}

export function IssueKeycardScreen({ route }: ScreenProps<'IssueKeycard'>): ReactElement {
  if (hasCode(useKeycards().error, 'forbidden')) return <NotAllowed />
  return (
    <WithDoors>{(doors) => <KeycardForm entryId={route.params.entryId} doors={doors} />}</WithDoors>
  )
}
