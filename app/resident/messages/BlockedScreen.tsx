import type { ReactElement } from 'react'

import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { unblockPerson, useBlocked } from '@/hooks/directory'

export function BlockedScreen(): ReactElement {
  return (
    <ListScreen
      list={useBlocked()}
      empty={{
        icon: 'ban-outline',
        title: 'Nobody is blocked',
        detail: 'You can block someone from your conversation with them.'
      }}
      renderItem={(person) => (
        <Row
          initial
          title={person.name}
          trailing={
            <Chip
              label="Unblock"
              spokenLabel={`Unblock ${person.name}`}
              onPress={() => unblockPerson(person)}
            />
          }
        />
      )}
    />
  )
}
