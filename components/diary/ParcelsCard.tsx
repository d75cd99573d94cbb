import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { IconTile } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touch } from '@/components/common/Touch'
import type { Parcel } from '@/domain/contracts/parcels'
import { handlingLabels } from '@/domain/contracts/vocabulary'
import type { ParcelHandling } from '@/domain/contracts/vocabulary'
import { dateIn } from '@/domain/rules/time'
import { countOf, joinParts } from '@/domain/rules/wording'
import { requestHandling } from '@/hooks/diaryCommands'
import { useCramped } from '@/hooks/layout'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { pastLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { openItem } from './describe'
import { handlingChoices, handlingLine } from './kinds/parcel'

const NAMED = 2

const arrival = ({ carrier, start }: Parcel, view: Viewpoint): string =>
  `${carrier}, ${dateIn(start, view.timeZone) < view.today ? 'since ' : ''}${pastLabel(start, view)}`

async function ask(parcels: Parcel[], handling: ParcelHandling, view: Viewpoint): Promise<void> {
  const each = parcels.map((parcel) => ({
    label: arrival(parcel, view),
    detail: parcel.addressee && `For ${parcel.addressee}`,
    value: [parcel]
  }))
  const all = {
    label: parcels.length === 2 ? 'Both parcels' : `All ${parcels.length} parcels`,
    value: parcels
  }
  const chosen =
    parcels.length === 1
      ? parcels
      : await choose({ title: handlingLabels[handling], choices: [all, ...each] })
  if (chosen) await requestHandling(chosen, handling)
}

/** `parcels` are those at the desk, oldest first. */
export function ParcelsCard({
  parcels,
  view
}: {
  parcels: Parcel[]
  view: Viewpoint
}): ReactElement {
  const cramped = useCramped()
  const latest = [...parcels].reverse()
  const title = `${countOf(parcels.length, 'parcel')} at the desk`
  const summary = joinParts(
    ...latest.slice(0, NAMED).map((parcel) => arrival(parcel, view)),
    parcels.length > NAMED && `${parcels.length - NAMED} more`
  )
  const asked = joinParts(...new Set(latest.map(handlingLine)))
  const open = (): void => (latest.length === 1 && latest[0] ? openItem(latest[0]) : go('Parcels'))
  return (
    <Card className="pb-1.5">
      <View className="flex-row items-start">
        <Touch
          aria-label={[title, summary, asked].filter(Boolean).join(', ')}
          onPress={open}
          className="flex-1 flex-row gap-2.5">
          <IconTile name="cube-outline" onCard />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            <Text variant="detail">{summary}</Text>
            {asked ? (
              <Text variant="action" tone="amber">
                {asked}
              </Text>
            ) : null}
          </View>
        </Touch>
        <Touch
          aria-label="All parcels"
          onPress={() => go('Parcels')}
          className="-mr-2 -mt-2.5 items-center justify-center">
          <Text variant="action" tone="link">
            All
          </Text>
        </Touch>
      </View>
      <View className={`flex-row flex-wrap gap-x-1.5 ${cramped ? '' : '-mr-2 ml-[50px]'}`}>
        {handlingChoices.map((handling) => (
          <Chip
            key={handling}
            label={handlingLabels[handling]}
            filled={parcels.every((parcel) => parcel.handling === handling)}
            onPress={() => ask(latest, handling, view)}
          />
        ))}
      </View>
    </Card>
  )
}
