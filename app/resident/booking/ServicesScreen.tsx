import type { ReactElement } from 'react'

import { serviceTerms } from '@/components/booking/wording'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { outlined } from '@/constants/icons'
import { useViewpoint } from '@/hooks/clock'
import { useServices } from '@/hooks/requests'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

export function ServicesScreen({ route }: ScreenProps<'Services'>): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useServices()}
      empty={{
        icon: 'sparkles-outline',
        title: 'No services yet',
        detail: 'Ask the front desk what the building offers.'
      }}
      renderItem={(service) => (
        <Row
          icon={outlined(service.icon)}
          title={service.name}
          detail={[service.description, serviceTerms(service, view)].join('\n').trim()}
          onPress={() => go('Service', { id: service.id, date: route.params?.date })}
        />
      )}
    />
  )
}
