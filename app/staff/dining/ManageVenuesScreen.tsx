import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { termsOf } from '@/components/dining/wording'
import { useViewpoint } from '@/hooks/clock'
import { useAllVenues } from '@/hooks/venues'
import { go } from '@/lib/navigation'

export function ManageVenuesScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useAllVenues()}
      empty={{
        icon: 'restaurant-outline',
        title: 'No venues yet',
        detail: 'Add one and its menu, and residents can order from it.'
      }}
      footer={<Button label="Add a venue" icon="add" onPress={() => go('EditVenue')} />}
      renderItem={(venue) => (
        <Row
          icon="restaurant-outline"
          title={venue.name}
          detail={termsOf(venue, view)}
          tag={venue.active ? undefined : 'Retired'}
          onPress={() => go('ManageMenu', { id: venue.id })}
        />
      )}
    />
  )
}
