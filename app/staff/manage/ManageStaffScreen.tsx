import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { User } from '@/domain/contracts/auth'
import { joinParts } from '@/domain/rules/wording'
import { removeStaff, setCanManage, useStaff } from '@/hooks/manage'
import { useAccount } from '@/hooks/session'
import { command } from '@/lib/command'
import { choose, confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'

const isManager = ({ permissions }: User): boolean => permissions.includes('manage')

async function offerChanges(colleague: User): Promise<void> {
  const { id, name } = colleague
  const canManage = !isManager(colleague)
  const action = await choose({
    title: name,
    choices: [
      {
        value: 'switch',
        icon: 'settings-outline',
        label: canManage ? 'Make a manager' : 'Stop being a manager',
        detail: 'Managers change the catalog, staff and households.'
      },
      { value: 'remove', icon: 'person-remove-outline', label: 'Remove from staff' }
    ]
  })
  if (action === 'switch')
    await command(
      () => setCanManage(id, canManage),
      () => ({
        title: `${name} is ${canManage ? 'now' : 'no longer'} a manager`,
        undo: () => setCanManage(id, !canManage)
      })
    )
  const removal = {
    title: `Remove ${name}?`,
    message: 'They are signed out everywhere, and their tasks become unassigned.',
    label: 'Remove',
    danger: true
  }
  if (action === 'remove' && (await confirm(removal)))
    await command(
      () => removeStaff(id),
      () => ({ title: `${name} is removed` })
    )
}

export function ManageStaffScreen(): ReactElement {
  const { user } = useAccount()
  return (
    <ListScreen
      list={useStaff()}
      empty={{
        icon: 'id-card-outline',
        title: 'No staff yet',
        detail: 'Add the people who work the desk.'
      }}
      footer={<Button label="Add staff" icon="add" onPress={() => go('AddStaff')} />}
      renderItem={(person) => (
        <Row
          initial
          title={person.name}
          detail={joinParts(person.id === user.id && 'You', person.email, person.phone)}
          tag={isManager(person) ? 'Manager' : undefined}
          onPress={person.id === user.id ? undefined : () => offerChanges(person)}
        />
      )}
    />
  )
}
