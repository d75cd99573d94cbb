import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Stepper } from '@/components/common/Stepper'
import { Text } from '@/components/common/Text'
import { MAX_ORDER_NOTES } from '@/domain/contracts/dining'
import type { Menu } from '@/domain/contracts/venues'
import { formatMoney, totalOf } from '@/domain/rules/money'
import { feeFor, MAX_QUANTITY, orderTimeProblem } from '@/domain/rules/orders'
import { joinParts } from '@/domain/rules/wording'
import { changeCart, setQuantity } from '@/hooks/cart'
import type { Cart } from '@/hooks/cart'
import { useViewpoint } from '@/hooks/clock'
import { momentLabel } from '@/utils/when'

import { Checkout } from './Checkout'
import { priceLines } from './pricing'
import { modeLabels } from './wording'

export function CartStep({ menu, draft }: { menu: Menu; draft: Required<Cart> }): ReactElement {
  const view = useViewpoint()
  const { venueId, mode, time, notes } = draft
  const forTime = time === 'soonest' ? undefined : time
  const lines = priceLines(draft.lines, menu)
  const fee = feeFor(mode, menu)
  const total = totalOf(lines, fee)
  const missing = lines.find((line) => !line.available)
  const obstacle = missing
    ? `Remove ${missing.name} to go on.`
    : orderTimeProblem(menu, forTime, view.now, view)
  const order = {
    venueId,
    mode,
    forTime,
    notes,
    expectedTotal: total,
    lines: lines.map(({ itemId, qty, despiteDiet }) => ({ itemId, qty, despiteDiet }))
  }
  return (
    <Screen footer={<Checkout order={order} obstacle={obstacle} />}>
      <View>
        <Row
          title={menu.name}
          detail={joinParts(
            modeLabels[mode],
            forTime ? momentLabel(forTime, view) : 'As soon as possible'
          )}
          trailing={
            <Chip
              label="Change"
              spokenLabel="Change time"
              onPress={() => changeCart({ step: 'When' })}
            />
          }
        />
        {lines.map((line) => (
          <Row
            key={line.itemId}
            title={line.name}
            detail={line.available ? formatMoney(totalOf([line]), view) : 'No longer available'}
            trailing={
              line.available ? (
                <Stepper
                  label={line.name}
                  value={line.qty}
                  max={MAX_QUANTITY}
                  onChange={(qty) => setQuantity(line.itemId, qty)}
                />
              ) : (
                <Chip
                  label="Remove"
                  spokenLabel={`Remove ${line.name}`}
                  onPress={() => setQuantity(line.itemId, 0)}
                />
              )
            }
          />
        ))}
        {fee > 0 && <Row title="Delivery fee" trailing={<Text>{formatMoney(fee, view)}</Text>} />}
        <Row title="Total" trailing={<Text variant="lead">{formatMoney(total, view)}</Text>} />
        <Button
          label="Add more"
          icon="add"
          look="link"
          onPress={() => changeCart({ step: 'Items' })}
        />
      </View>
      <Field
        label="Notes for the kitchen (optional)"
        multiline
        maxLength={MAX_ORDER_NOTES}
        value={notes}
        onChangeText={(notes) => changeCart({ notes })}
      />
    </Screen>
  )
}
