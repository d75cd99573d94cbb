import type { ReactElement } from 'react'

import { Awaiting, Found } from '@/components/booking/Found'
import { MoveForm } from '@/components/booking/MoveForm'
import { serviceHours } from '@/domain/rules/slots'
import { moveRequest, useRequest, useServices } from '@/hooks/requests'
import type { ScreenProps } from '@/lib/navigation'

export function MoveRequestScreen({ route: { params } }: ScreenProps<'MoveRequest'>): ReactElement {
  const services = useServices()
  const read = useRequest(params.id)
  const item = read.data
  if (!item) return <Awaiting read={read} />
  return (
    <Found catalog={services} id={item.serviceId}>
      {(service) => (
        <MoveForm
          key={item.id + item.start}
          item={item}
          hours={serviceHours(service)}
          send={({ start, reason }) => moveRequest(item.id, { slotStart: start, reason })}
        />
      )}
    </Found>
  )
}
