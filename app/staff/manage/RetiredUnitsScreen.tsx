import type { ReactElement } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { useRetiredUnits } from '@/hooks/manage'
import { go } from '@/lib/navigation'

export function RetiredUnitsScreen(): ReactElement {
  return (
    <ListScreen
      list={useRetiredUnits()}
      empty={{
        icon: 'archive-outline',
        title: 'No retired units',
        detail: 'Open an empty unit to retire it. It can be brought back from here.'
      }}
      renderItem={({ id, number, floor }) => (
        <Row title={number} detail={`Floor ${floor}`} onPress={() => go('ManageUnit', { id })} />
      )}
    />
  )
}
