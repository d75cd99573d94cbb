import type { ReactElement } from 'react'

import { Awaiting, Found } from '@/components/booking/Found'
import { ServiceForm } from '@/components/booking/ServiceForm'
import { useRequest, useServices } from '@/hooks/requests'
import type { ScreenProps } from '@/lib/navigation'

export function ServiceScreen({ route: { params } }: ScreenProps<'Service'>): ReactElement {
  const services = useServices()
  const like = useRequest(params.like)
  if (params.like && !like.data) return <Awaiting read={like} />
  return (
    <Found catalog={services} id={params.id}>
      {(service) => (
        <ServiceForm
          key={JSON.stringify(params)}
          service={service}
          date={params.date}
          like={like.data}
          fills={params.fills}
          renews={params.renew === 'yes'}
        />
      )}
    </Found>
  )
}
