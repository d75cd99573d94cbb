import type { ReactElement } from 'react'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { handlingLine } from '@/components/diary/kinds/parcel'
import type { Parcel } from '@/domain/contracts/parcels'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { dayOf } from '@/utils/when'

import { CheckRow } from './CheckRow'

type Props = {
  parcels: Parcel[]
  value: Parcel | undefined
  onChange: (parcel: Parcel | null) => void
}

/** What the household said is coming, with its instructions. */
export function ExpectedParcels({ parcels, value, onChange }: Props): ReactElement {
  const view = useViewpoint()
  return (
    <Card className="pb-0">
      <Text variant="label">
        {value ? 'This is a parcel that they expect' : 'Is it a parcel that they expect?'}
      </Text>
      {parcels.map((parcel) => (
        <CheckRow
          key={parcel.id}
          title={joinParts(parcel.carrier, dayOf(parcel.start, view))}
          detail={joinParts(handlingLine(parcel), parcel.instructions)}
          checked={parcel.id === value?.id}
          onPress={() => onChange(parcel.id === value?.id ? null : parcel)}
        />
      ))}
    </Card>
  )
}
