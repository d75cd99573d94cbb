import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Loaded } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { HouseholdCard } from '@/components/manage/HouseholdCard'
import type { UnitDetail } from '@/domain/contracts/manage'
import { restoreUnit, retireUnit, useUnit } from '@/hooks/manage'
import { command } from '@/lib/command'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

function Vacancy({ unit: { id, number, active } }: { unit: UnitDetail }): ReactElement {
  return active ? (
    <EmptyState
      icon="home-outline"
      title="Nobody lives here"
      detail="A household starts when you approve someone under Waiting to join.">
      <Button
        label="Retire this unit"
        look="danger"
        onPress={() =>
          command(
            () => retireUnit(id),
            () => ({ title: `Unit ${number} is retired`, undo: () => restoreUnit(id) })
          )
        }
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="archive-outline"
      title="Retired"
      detail="Its history is kept, and nobody can move in.">
      <Button
        label="Bring it back"
        look="secondary"
        onPress={() =>
          command(
            () => restoreUnit(id),
            () => ({ title: `Unit ${number} is back in use` })
          )
        }
      />
    </EmptyState>
  )
}

export function ManageUnitScreen({ route }: ScreenProps<'ManageUnit'>): ReactElement {
  const read = useUnit(route.params.id)
  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>
        {(unit) => (
          <>
            <Row
              icon="business-outline"
              title={`Unit ${unit.number}`}
              detail={`Floor ${unit.floor}`}
              trailing={
                <IconButton
                  icon="create-outline"
                  label="Edit unit"
                  onPress={() => go('EditUnit', { id: unit.id })}
                />
              }
            />
            {unit.households.map((household) => (
              <HouseholdCard key={household.id} household={household} />
            ))}
            {unit.households.length === 0 && <Vacancy unit={unit} />}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
