import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { handlingLine } from '@/components/diary/kinds/parcel'
import type { Parcel } from '@/domain/contracts/parcels'
import { joinParts } from '@/domain/rules/wording'
import { pastLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { CheckRow } from './CheckRow'

export const parcelName = ({ unitNumber, carrier }: Parcel): string =>
  joinParts(`Unit ${unitNumber}`, carrier)

type Props = {
  parcel: Parcel
  view: Viewpoint
  checked: boolean
  onToggle: () => void
  onOpen: () => void
}

export function DeskParcelRow({ parcel, view, checked, onToggle, onOpen }: Props): ReactElement {
  const { addressee, shelf, start } = parcel
  const lines = [
    joinParts(addressee, shelf && `Shelf ${shelf}`, `since ${pastLabel(start, view)}`),
    handlingLine(parcel)
  ]
  return (
    <View className="flex-row items-center border-b border-hairline">
      <View className="flex-1">
        <CheckRow
          title={parcelName(parcel)}
          detail={lines.join('\n').trim()}
          checked={checked}
          onPress={onToggle}
        />
      </View>
      <IconButton
        quiet
        icon="ellipsis-horizontal"
        label={`Details of ${parcelName(parcel)}`}
        onPress={onOpen}
      />
    </View>
  )
}
