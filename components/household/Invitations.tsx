import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Notice } from '@/components/common/Notice'
import { Text } from '@/components/common/Text'
import type { Invitation } from '@/domain/contracts/household'
import { acceptInvitation, declineInvitation, useInvitations } from '@/hooks/household'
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

export function Invitations(): ReactElement {
  const invitations = useInvitations()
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
    </>
  )
}
