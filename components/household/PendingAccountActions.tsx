import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Notice } from '@/components/common/Notice'
import { Text } from '@/components/common/Text'
import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton'
import { PersonalDetails } from '@/components/profile/PersonalDetails'
import type { Invitation } from '@/domain/contracts/household'
import { acceptInvitation, declineInvitation, useInvitations } from '@/hooks/household'
import { signOut } from '@/hooks/session'
import { command } from '@/lib/command'

function InvitationCard({ id, invitedBy, unitNumber, name }: Invitation): ReactElement {
  return (
    <Card className="gap-3">
      <View>
        <Text variant="lead">{`Join unit ${unitNumber}?`}</Text>
        <Text tone="muted">{`${invitedBy} invites you to the household as ${name}.`}</Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          look="secondary"
          label="Decline"
          onPress={() =>
            command(
              () => declineInvitation(id),
              () => ({ title: 'Invitation declined' })
            )
          }
        />
        <Button
          className="flex-1"
          label="Accept"
          onPress={() => command(() => acceptInvitation(id))}
        />
      </View>
    </Card>
  )
}

/** What an account with no unit can do, besides asking the desk for one. */
export function PendingAccountActions(): ReactElement {
  const invitations = useInvitations()
  const [isEditing, setEditing] = useState(false)
  return (
    <>
      {invitations.data?.map((invitation) => (
        <InvitationCard key={invitation.id} {...invitation} />
      ))}
      {invitations.error && (
        <Notice message="Invitations to a household did not load.">
          <Button look="link" label="Retry" onPress={invitations.refetch} />
        </Notice>
      )}
      {isEditing && (
        <>
          <PersonalDetails />
          <DeleteAccountButton />
        </>
      )}
      <View>
        {!isEditing && (
          <Button look="link" label="Edit or delete account" onPress={() => setEditing(true)} />
        )}
        <Button look="link" label="Sign out" onPress={signOut} />
      </View>
    </>
  )
}
