import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { ApprovalDialog } from '@/components/desk/ApprovalDialog'
import type { User } from '@/domain/contracts/auth'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { rejectUser, usePendingUsers } from '@/hooks/desk'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'

async function reject({ id, name }: User): Promise<void> {
  const message = 'They keep their account, and can ask again for another unit.'
  if (await confirm({ title: `Reject ${name}?`, message, label: 'Reject', danger: true }))
    await command(
      () => rejectUser(id),
      () => ({ title: `${name} was rejected` })
    )
}

export function PendingUsersScreen(): ReactElement {
  const [toApprove, setToApprove] = useState<User>()
  return (
    <>
      <ListScreen
        list={usePendingUsers()}
        empty={{
          icon: 'people-outline',
          title: 'Nobody is waiting',
          detail: 'People who ask to join a unit appear here.'
        }}
        renderItem={(person) => (
          <Row
            initial
            title={person.name}
            detail={`${joinParts(`Unit ${person.requestedUnit}`, sentenceCase(person.role))}\n${joinParts(person.email, person.phone)}`}>
            <View key={person.id} className="-mt-2 ml-[52px] flex-row flex-wrap gap-x-2 pb-1.5">
              <Chip
                filled
                label="Approve"
                spokenLabel={`Approve ${person.name}`}
                onPress={() => setToApprove(person)}
              />
              <Chip
                label="Reject"
                spokenLabel={`Reject ${person.name}`}
                onPress={() => reject(person)}
              />
            </View>
          </Row>
        )}
      />
      {toApprove && <ApprovalDialog person={toApprove} onClose={() => setToApprove(undefined)} />}
    </>
  )
}
