import type { ReactElement } from 'react'

import { amenityTerms } from '@/components/booking/wording'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { outlined } from '@/constants/icons'
import { useViewpoint } from '@/hooks/clock'
import { useAmenities } from '@/hooks/reservations'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

export function AmenitiesScreen({ route }: ScreenProps<'Amenities'>): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useAmenities()}
      empty={{
        icon: 'easel-outline',
        title: 'No amenities yet',
        detail: 'Ask the front desk what the building offers.'
      }}
      renderItem={(amenity) => (
        <Row
          icon={outlined(amenity.icon)}
          title={amenity.name}
          detail={[amenity.description, amenityTerms(amenity, view)].join('\n').trim()}
          onPress={() => go('Amenity', { id: amenity.id, date: route.params?.date })}
        />
      )}
    />
  )
}
