import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { Row } from '@/components/common/Row'
import { Stepper } from '@/components/common/Stepper'
import { Tag } from '@/components/common/Tag'
import type { Dish } from '@/domain/contracts/venues'
import { clashingIngredients } from '@/domain/rules/diet'
import { dietMarks } from '@/domain/rules/menu'
import { formatMoney } from '@/domain/rules/money'
import { MAX_QUANTITY } from '@/domain/rules/orders'
import { joinParts, sentenceCase } from '@/domain/rules/wording'
import { addDish, setQuantity } from '@/hooks/cart'
import { useAccount } from '@/hooks/session'

export function DishRow({ dish, qty }: { dish: Dish; qty: number }): ReactElement {
  const { user, building } = useAccount()
  const clashes = clashingIngredients(dish.contains, user.dietaryTags)
  const detail = [
    dish.description,
    dish.contains.length > 0 && `Contains ${dish.contains.join(', ')}`,
    joinParts(formatMoney(dish.price, building), ...dietMarks(dish).map(sentenceCase))
  ]
  return (
    <Row
      title={dish.name}
      detail={detail.filter(Boolean).join('\n')}
      trailing={
        qty > 0 ? (
          <Stepper
            label={dish.name}
            value={qty}
            max={dish.available ? MAX_QUANTITY : qty}
            onChange={(value) => setQuantity(dish.id, value)}
          />
        ) : (
          <Chip
            label={dish.available ? 'Add' : 'Sold out'}
            spokenLabel={dish.available ? `Add ${dish.name}` : `${dish.name} is sold out`}
            disabled={!dish.available}
            onPress={() => addDish(dish)}
          />
        )
      }>
      {clashes.length > 0 && (
        <View className="-mt-1.5 pb-3">
          <Tag warning label={`Not in your diet: ${clashes.join(', ')}`} />
        </View>
      )}
    </Row>
  )
}
