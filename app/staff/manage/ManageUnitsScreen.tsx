import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Field } from '@/components/common/Field'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { Unit } from '@/domain/contracts/people'
import { joinParts } from '@/domain/rules/wording'
import { useUnitsInUse } from '@/hooks/manage'
import { go } from '@/lib/navigation'

const noMatch = {
  icon: 'search-outline',
  title: 'No unit matches',
  detail: 'Try another number or name.'
} as const
const noUnits = {
  icon: 'business-outline',
  title: 'No units yet',
  detail: 'Add them here, or import a spreadsheet on the server.'
} as const

const namesIn = ({ households }: Unit): string =>
  households.flatMap(({ people }) => people.map(({ name }) => name)).join(', ')

export function ManageUnitsScreen(): ReactElement {
  const [search, setSearch] = useState('')
  return (
    <ListScreen
      list={useUnitsInUse(search.trim())}
      header={
        <>
          <Field
            label="Search by unit or name"
            icon="search-outline"
            autoCorrect={false}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
          {search ? null : (
            <Row icon="archive-outline" title="Retired units" onPress={() => go('RetiredUnits')} />
          )}
        </>
      }
      empty={search ? noMatch : noUnits}
      footer={<Button label="Add a unit" icon="add" onPress={() => go('EditUnit')} />}
      renderItem={(unit) => (
        <Row
          title={unit.number}
          detail={joinParts(`Floor ${unit.floor}`, namesIn(unit) || 'Empty')}
          onPress={() => go('ManageUnit', { id: unit.id })}
        />
      )}
    />
  )
}
