import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { outlined } from '@/constants/icons'
import type { Service } from '@/domain/contracts/requests'
import type { Amenity } from '@/domain/contracts/reservations'
import { formatHours, joinParts, sentenceCase } from '@/domain/rules/wording'
import type { PagedRead } from '@/hooks/queries'
import { useAccount } from '@/hooks/session'
import { go } from '@/lib/navigation'

type Props<Entry> = {
  list: PagedRead<Entry>
  editor: 'EditAmenity' | 'EditService'
  addLabel: string
  whenEmpty: string
  detailOf: (entry: Entry) => string
}

export function CatalogList<Entry extends Amenity | Service>({
  list,
  editor,
  addLabel,
  whenEmpty,
  detailOf
}: Props<Entry>): ReactElement {
  const { building } = useAccount()
  return (
    <ListScreen
      list={list}
      empty={{ icon: 'calendar-outline', title: 'Nothing to book yet', detail: whenEmpty }}
      footer={<Button label={addLabel} icon="add" onPress={() => go(editor)} />}
      renderItem={(entry) => (
        <Row
          icon={outlined(entry.icon)}
          title={entry.name}
          detail={joinParts(sentenceCase(formatHours(entry, building)), detailOf(entry))}
          tag={entry.active ? undefined : 'Retired'}
          onPress={() => go(editor, { id: entry.id })}
        />
      )}
    />
  )
}
