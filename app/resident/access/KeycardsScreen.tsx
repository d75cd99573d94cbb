import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { endedTag } from '@/components/doors/wording'
import { NotAllowed } from '@/components/keycards/NotAllowed'
import { formatSchedule, stateOf } from '@/domain/rules/grants'
import { useViewpoint } from '@/hooks/clock'
import { useEntries } from '@/hooks/household'
import { useKeycards } from '@/hooks/keycards'
import { hasCode } from '@/lib/api/errors'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'

export function KeycardsScreen(): ReactElement {
  const view = useViewpoint()
  const keycards = useKeycards()
  const staff = useEntries('staff').data ?? []
  if (hasCode(keycards.error, 'forbidden')) return <NotAllowed />

  async function chooseHolder(): Promise<void> {
    const next = await choose<() => void>({
      title: 'Who is it for?',
      message: 'Keycards are for the staff listed in your household.',
      choices: [
        ...staff.map(({ id, name, details }) => ({
          label: name,
          detail: details.job,
          icon: 'person-outline' as const,
          value: () => go('IssueKeycard', { entryId: id })
        })),
        {
          label: 'Add someone in Household',
          icon: 'add',
          value: () => go('Household', { tab: 'staff' })
        }
      ]
    })
    next?.()
  }

  return (
    <ListScreen
      list={keycards}
      empty={{
        icon: 'card-outline',
        title: 'No keycards yet',
        detail: 'Issue one to a dog-walker or a housekeeper, for the days and hours that they come.'
      }}
      footer={<Button label="Issue keycard" icon="add" onPress={chooseHolder} />}
      renderItem={(card) => (
        <Row
          icon="card-outline"
          title={card.holderName || 'Keycard'}
          detail={formatSchedule(card, view.locale)}
          tag={endedTag(stateOf(card, view.now))}
          onPress={() => go('Keycard', { id: card.id })}
        />
      )}
    />
  )
}
