import type { ReactElement, ReactNode } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import type { Venue } from '@/domain/contracts/venues'
import { useViewpoint } from '@/hooks/clock'
import { useVenues } from '@/hooks/dining'

import { openingOf } from './wording'

type Props = { onPick: (venue: Venue) => unknown; header?: ReactNode; footer?: ReactNode }

export function VenueList({ onPick, ...parts }: Props): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      {...parts}
      list={useVenues()}
      empty={{
        icon: 'restaurant-outline',
        title: 'No venues yet',
        detail: 'Ask the front desk about food in the building.'
      }}
      renderItem={(venue) => (
        <Row
          icon="restaurant-outline"
          title={venue.name}
          detail={[venue.description, openingOf(venue, view)].filter(Boolean).join('\n')}
          onPress={() => onPick(venue)}
        />
      )}
    />
  )
}
