import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Tag } from '@/components/common/Tag'
import { DirectoryList } from '@/components/directory/DirectoryList'
import type { Neighbour } from '@/domain/contracts/messages'
import { sendInvite } from '@/hooks/events'
import type { ScreenProps } from '@/lib/navigation'

export function InviteToEventScreen({ route }: ScreenProps<'InviteToEvent'>): ReactElement {
  const [invited, setInvited] = useState<string[]>([])

  async function invite(neighbour: Neighbour): Promise<void> {
    if (await sendInvite(route.params.id, neighbour)) setInvited((ids) => [...ids, neighbour.id])
  }

  return (
    <DirectoryList
      trailing={(neighbour) =>
        invited.includes(neighbour.id) ? (
          <View>
            <Tag label="Invited" />
          </View>
        ) : (
          <Chip
            key={neighbour.id}
            label="Invite"
            spokenLabel={`Invite ${neighbour.name}`}
            onPress={() => invite(neighbour)}
          />
        )
      }
    />
  )
}
