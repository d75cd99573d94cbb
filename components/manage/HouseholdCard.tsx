import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { UnitDetail } from '@/domain/contracts/manage'
import { keepsAHead } from '@/domain/rules/moveOut'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { removePerson } from '@/hooks/manage'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { dayOf } from '@/utils/when'

type Household = UnitDetail['households'][number]

async function askToRemove(
  householdId: string,
  { id, name }: Household['people'][number]
): Promise<void> {
  const agreed = await confirm({
    title: `Move ${name} out?`,
    message:
      'They are signed out, their passes and keycards stop working, and their upcoming bookings are cancelled. The rest of the household stays.',
    label: 'Move out',
    danger: true
  })
  if (agreed)
    await command(
      () => removePerson(householdId, id),
      () => ({ title: `${name} has moved out` })
    )
}

export function HouseholdCard({
  household: { id, livesElsewhere, startedAt, people }
}: {
  household: Household
}): ReactElement {
  const view = useViewpoint()
  return (
    <Card>
      <Text variant="lead">{livesElsewhere ? 'Owner who lives elsewhere' : 'Lives here'}</Text>
      <Text variant="detail">Since {dayOf(startedAt, view)}</Text>
      {people.map((person) => (
        <Row
          key={person.id}
          title={person.name}
          detail={joinParts(sentenceCase(person.role), person.email, person.phone)}
          trailing={
            keepsAHead(people, person.id) && (
              <IconButton
                icon="person-remove-outline"
                label={`Move ${person.name} out`}
                quiet
                onPress={() => askToRemove(id, person)}
              />
            )
          }
        />
      ))}
      <Button
        label="Move household out"
        look="danger"
        className="mt-3"
        onPress={() => go('MoveOut', { id })}
      />
    </Card>
  )
}
