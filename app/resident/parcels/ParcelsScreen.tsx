import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { describe, openItem } from '@/components/diary/describe'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useParcels } from '@/hooks/parcels'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const lists = [
  { value: 'arrived', label: 'Arrived' },
  { value: 'expected', label: 'Expected' }
] as const

const whenEmpty = {
  arrived: {
    icon: 'cube-outline',
    title: 'No parcels yet',
    detail: 'You are told as soon as the desk logs one.'
  },
  expected: {
    icon: 'cube-outline',
    title: 'Nothing expected',
    detail: 'Tell the desk about a parcel that needs special care.'
  }
} as const

export function ParcelsScreen({ route }: ScreenProps<'Parcels'>): ReactElement {
  const direction = route.params?.list === 'expected' ? 'expected' : 'arrived'
  const view = useViewpoint()
  return (
    <ListScreen
      list={useParcels(direction)}
      header={
        <ChipGroup
          label="List"
          hideLabel
          options={lists}
          value={direction}
          onChange={(list) => go('Parcels', { list })}
        />
      }
      empty={whenEmpty[direction]}
      footer={<Button label="Expect a parcel" icon="add" onPress={() => go('ExpectParcel')} />}
      renderItem={(parcel) => {
        const { icon, when, detail, tag } = describe(parcel, view)
        return (
          <Row
            icon={icon}
            title={parcel.title}
            detail={joinParts(when, detail)}
            tag={parcel.open ? tag : undefined}
            onPress={() => openItem(parcel)}
          />
        )
      }}
    />
  )
}
