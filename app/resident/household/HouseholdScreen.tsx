import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { kindNamed, kindWords } from '@/components/household/kinds'
import { entryKinds } from '@/domain/contracts/vocabulary'
import { headsHousehold, mayManageEntries } from '@/domain/rules/household'
import { joinParts } from '@/domain/rules/wording'
import { useEntries } from '@/hooks/household'
import { useAccount } from '@/hooks/session'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const tabs = entryKinds.map((value) => ({ value, label: kindWords[value].tab }))

function useMayIssueKeycards(): boolean {
  const { id, role, livesHere } = useAccount().user
  const people = [...(useEntries('family').data ?? []), ...(useEntries('kid').data ?? [])]
  return (
    livesHere &&
    (headsHousehold(role) || people.some((each) => each.userId === id && each.mayIssueKeycards))
  )
}

export function HouseholdScreen({ route }: ScreenProps<'Household'>): ReactElement {
  const kind = kindNamed(route.params?.tab)
  const { tab, noun, icon, whenEmpty } = kindWords[kind]
  const { role, livesHere } = useAccount().user
  const mayManage = mayManageEntries(role, kind)
  const offersKeycards = useMayIssueKeycards() && kind === 'staff'
  return (
    <ListScreen
      list={useEntries(kind)}
      header={
        <ChipGroup
          label="List"
          hideLabel
          options={tabs}
          value={kind}
          onChange={(chosen) => go('Household', { tab: chosen })}
        />
      }
      empty={{
        icon,
        title: `No ${tab.toLowerCase()} listed`,
        detail: livesHere
          ? whenEmpty
          : 'You live elsewhere, so no bookings or keycards come with this list.'
      }}
      footer={
        mayManage ? (
          <Button label={`Add ${noun}`} icon="add" onPress={() => go('HouseholdEntry', { kind })} />
        ) : (
          <Text variant="detail">A resident or tenant can change this list.</Text>
        )
      }
      renderItem={({ id, name, details, birthYear, userId, invited, mayIssueKeycards }) => (
        <Row
          icon={icon}
          title={name}
          detail={joinParts(
            ...Object.values(details),
            birthYear !== null && `Born ${birthYear}`,
            mayIssueKeycards && 'May issue keycards',
            invited
          )}
          tag={userId ? 'Member' : invited ? 'Invited' : undefined}
          onPress={mayManage ? () => go('HouseholdEntry', { kind, id }) : undefined}>
          {offersKeycards && (
            <Button
              look="secondary"
              icon="card-outline"
              label="Issue keycard"
              className="mb-3"
              onPress={() => go('IssueKeycard', { entryId: id })}
            />
          )}
        </Row>
      )}
    />
  )
}
