import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { termsOf } from '@/components/dining/wording'
import type { Dish } from '@/domain/contracts/venues'
import { formatMoney } from '@/domain/rules/money'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { setDishAvailable, useDishes, useVenue } from '@/hooks/venues'
import { go } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

const saleAction = (dish: Dish): string => (dish.available ? 'Mark sold out' : 'Put on sale')

export function ManageMenuScreen({
  route: {
    params: { id }
  }
}: ScreenProps<'ManageMenu'>): ReactElement {
  const view = useViewpoint()
  const venue = useVenue(id).data
  return (
    <ListScreen
      list={useDishes(id)}
      header={
        venue && (
          <Row
            icon="create-outline"
            title={venue.name}
            detail={termsOf(venue, view)}
            tag={venue.active ? undefined : 'Retired'}
            onPress={() => go('EditVenue', { id })}
          />
        )
      }
      empty={{ icon: 'restaurant-outline', title: 'No dishes yet', detail: 'Add the first one.' }}
      footer={
        <Button label="Add a dish" icon="add" onPress={() => go('EditDish', { venueId: id })} />
      }
      renderItem={(dish) => (
        <Row
          title={dish.name}
          detail={joinParts(dish.section, formatMoney(dish.price, view))}
          tag={!dish.active ? 'Retired' : dish.available ? undefined : 'Sold out'}
          onPress={() => go('EditDish', { venueId: id, id: dish.id })}
          action={
            dish.active && (
              <Chip
                label={saleAction(dish)}
                spokenLabel={`${saleAction(dish)}: ${dish.name}`}
                onPress={() => setDishAvailable(dish.id, !dish.available)}
              />
            )
          }
        />
      )}
    />
  )
}
