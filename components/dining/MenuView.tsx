import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ChipGroup } from '@/components/common/ChipGroup'
import { EmptyState } from '@/components/common/EmptyState'
import { Loaded } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import type { Menu } from '@/domain/contracts/venues'
import type { Diet } from '@/domain/rules/diet'
import { suitsDiets } from '@/domain/rules/menu'
import { formatMoney, totalOf } from '@/domain/rules/money'
import { countOf, joinParts, sentenceCase } from '@/domain/rules/wording'
import { cart } from '@/hooks/cart'
import type { CartLine } from '@/hooks/cart'
import { useViewpoint } from '@/hooks/clock'
import { useMenu } from '@/hooks/dining'
import { useAccount } from '@/hooks/session'
import { useStore } from '@/lib/store'

import { DishRow } from './DishRow'
import { priceLines } from './pricing'
import { openingOf } from './wording'

type Filter = Diet | 'mine'

const commonDiets: Diet[] = ['vegetarian', 'vegan', 'gluten-free']

function Dishes({ menu, lines }: { menu: Menu; lines: CartLine[] }): ReactElement {
  const { dietaryTags } = useAccount().user
  const [filters, setFilters] = useState<Filter[]>([])
  if (menu.dishes.length === 0)
    return (
      <EmptyState
        icon="restaurant-outline"
        title={menu.active ? 'No menu yet' : 'No longer taking orders'}
        detail="Choose another venue."
      />
    )

  const wanted = filters.flatMap((filter) => (filter === 'mine' ? dietaryTags : [filter]))
  const shown = menu.dishes.filter((dish) => suitsDiets(dish, wanted))
  const offered: Filter[] =
    dietaryTags.length > 0
      ? ['mine', ...commonDiets.filter((diet) => !dietaryTags.includes(diet))]
      : commonDiets
  return (
    <>
      <ChipGroup
        multiple
        label="Filters"
        hideLabel
        options={offered.map((value) => ({
          value,
          label: value === 'mine' ? 'My diet' : sentenceCase(value)
        }))}
        value={filters}
        onChange={setFilters}
      />
      {shown.length === 0 && (
        <EmptyState
          icon="restaurant-outline"
          title="No dish fits"
          detail="Take off a filter, or choose another venue."
        />
      )}
      {[...new Set(shown.map((dish) => dish.section))].map((section) => (
        <View key={section}>
          <Text variant="section">{section}</Text>
          {shown
            .filter((dish) => dish.section === section)
            .map((dish) => (
              <DishRow
                key={dish.id}
                dish={dish}
                qty={lines.find((line) => line.itemId === dish.id)?.qty ?? 0}
              />
            ))}
        </View>
      ))}
    </>
  )
}

/** A venue's menu, which fills the cart. */
export function MenuView({
  venueId,
  onContinue
}: {
  venueId: string
  onContinue: () => void
}): ReactElement {
  const read = useMenu(venueId)
  const view = useViewpoint()
  const draft = useStore(cart)
  const lines = draft.venueId === venueId ? draft.lines : []
  const count = lines.reduce((sum, line) => sum + line.qty, 0)
  const subtotal = read.data && formatMoney(totalOf(priceLines(lines, read.data)), view)
  return (
    <Screen
      onRefresh={read.refetch}
      footer={
        count > 0 && (
          <Button
            label={joinParts('Continue', countOf(count, 'item'), subtotal)}
            onPress={onContinue}
          />
        )
      }>
      <Loaded read={read}>
        {(menu) => (
          <>
            <View>
              <Text variant="title">{menu.name}</Text>
              {menu.active && <Text variant="detail">{openingOf(menu, view)}</Text>}
            </View>
            <Dishes menu={menu} lines={lines} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
