import type { ReactElement } from 'react'

import { Awaiting } from '@/components/booking/Found'
import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { StaleNotice } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { describe, openItem } from '@/components/diary/describe'
import { CallCarForm } from '@/components/valet/CallCarForm'
import { addVehicle, noVehicle } from '@/components/valet/useQuickCar'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useValet } from '@/hooks/valet'
import type { ScreenProps } from '@/lib/navigation'

export function CallCarScreen({ route }: ScreenProps<'CallCar'>): ReactElement {
  const read = useValet()
  const view = useViewpoint()
  const options = read.data
  if (!options) return <Awaiting read={read} />
  if (options.vehicles.length === 0)
    return (
      <Screen>
        <EmptyState icon="car-outline" title={noVehicle.title} detail={noVehicle.detail}>
          <Button label={noVehicle.action} icon="add" onPress={addVehicle} />
        </EmptyState>
      </Screen>
    )
  return (
    <CallCarForm options={options} replaces={route.params?.replaces}>
      <StaleNotice read={read} />
      {options.requests.map((request) => {
        const { icon, when, detail, tag } = describe(request, view)
        return (
          <Row
            key={request.id}
            icon={icon}
            title={request.vehicleName}
            detail={joinParts(when, detail)}
            tag={tag}
            onPress={() => openItem(request)}
          />
        )
      })}
    </CallCarForm>
  )
}
