import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { StaleNotice, Unloaded } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { describe, openItem } from '@/components/diary/describe'
import { CallCarForm } from '@/components/valet/CallCarForm'
import { addVehicle, noVehicle } from '@/components/valet/useQuickCar'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useValet } from '@/hooks/valet'

export function CallCarScreen(): ReactElement {
  const read = useValet()
  const view = useViewpoint()
  const options = read.data
  if (!options)
    return (
      <Screen>
        <Unloaded read={read} />
      </Screen>
    )
  if (options.vehicles.length === 0)
    return (
      <Screen>
        <EmptyState icon="car-outline" title={noVehicle.title} detail={noVehicle.detail}>
          <Button label={noVehicle.action} icon="add" onPress={addVehicle} />
        </EmptyState>
      </Screen>
    )
  return (
    <CallCarForm options={options}>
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
