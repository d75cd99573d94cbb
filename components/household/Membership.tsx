import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { contactField } from '@/components/auth/contactField'
import { Button } from '@/components/common/Button'
import { FormDialog } from '@/components/common/FormDialog'
import { FormField } from '@/components/common/FormField'
import { SwitchRow } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { contactInput } from '@/domain/contracts/household'
import type { HouseholdEntry } from '@/domain/contracts/household'
import { INVITATION_DAYS } from '@/domain/rules/household'
import { useOnlyChannel } from '@/hooks/codeChannels'
import { useSubmit } from '@/hooks/forms'
import { allowKeycards, inviteMember, removeMember, withdrawInvitation } from '@/hooks/household'
import { useAccount } from '@/hooks/session'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'

type Props = { entry: HouseholdEntry }

function InviteDialog({ entry, onClose }: Props & { onClose: () => void }): ReactElement {
  const { noun, ...keypad } = contactField(useOnlyChannel())
  const form = useSubmit({
    schema: contactInput,
    defaults: { target: '' },
    send: ({ target }) => inviteMember(entry.id, target),
    onDone: onClose
  })
  return (
    <FormDialog
      title={`Invite ${entry.name}`}
      message={`They see the invitation when they sign in with this ${noun}.`}
      action="Invite"
      form={form}
      onClose={onClose}>
      <FormField
        form={form}
        name="target"
        label={`Their ${noun}`}
        {...keypad}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  )
}

function Member({ entry: { id, name, mayIssueKeycards } }: Props): ReactElement {
  async function remove(): Promise<void> {
    const message = 'They are signed out, and their passes and upcoming bookings end at once.'
    if (
      await confirm({ title: `Remove ${name}’s access?`, message, label: 'Remove', danger: true })
    )
      await command(
        () => removeMember(id),
        () => ({ title: 'Access removed' })
      )
  }
  return (
    <>
      <SwitchRow
        title="May issue keycards"
        detail="For the household’s staff"
        value={mayIssueKeycards}
        onChange={(allowed) => void command(() => allowKeycards(id, allowed))}
      />
      <Button look="secondary" label="Remove access" onPress={remove} />
    </>
  )
}

/** Whether a family or kid entry has an account of its own, and what a resident can do about that. */
export function Membership({ entry }: Props): ReactElement {
  const { livesHere } = useAccount().user
  const [isInviting, setInviting] = useState(false)
  return (
    <View className="gap-3 pt-2">
      <Text variant="section">App access</Text>
      {entry.userId ? (
        <Member entry={entry} />
      ) : entry.invited ? (
        <>
          <Text tone="muted">{`Invited. Ask them to sign in as ${entry.invited} and accept. An invitation lasts ${INVITATION_DAYS} days.`}</Text>
          <Button
            look="secondary"
            label="Withdraw invitation"
            onPress={() =>
              command(
                () => withdrawInvitation(entry.id),
                () => ({ title: 'Invitation withdrawn' })
              )
            }
          />
        </>
      ) : (
        <>
          <Text tone="muted">{`A member can ${livesHere ? 'book, order and open doors' : 'read updates and vote'} with their own account.`}</Text>
          <Button
            look="secondary"
            icon="person-add-outline"
            label="Invite as a member"
            onPress={() => setInviting(true)}
          />
        </>
      )}
      {isInviting && <InviteDialog entry={entry} onClose={() => setInviting(false)} />}
    </View>
  )
}
