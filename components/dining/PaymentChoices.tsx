import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Loaded } from '@/components/common/ReadState'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { usePaymentOptions } from '@/hooks/dining'
import { chargeToUnit, payOnProcessorPage, payWithToken } from '@/hooks/orderPayment'

const testCards = [
  { token: 'test_approve', title: 'Test card that pays' },
  { token: 'test_decline', title: 'Test card that is declined' },
  { token: 'test_no_answer', title: 'Test card that gets no answer' }
]

/** `attempt` runs the chosen way to pay. */
export function PaymentChoices({
  orderId,
  attempt
}: {
  orderId: string
  attempt: (pay: () => Promise<unknown>) => unknown
}): ReactElement {
  return (
    <Loaded read={usePaymentOptions()}>
      {({ card, unit }) => (
        <View className="gap-2">
          {card === 'test' && (
            <View className="pb-2">
              <Text variant="label">Demo: no money moves</Text>
              {testCards.map(({ token, title }) => (
                <Row
                  key={token}
                  icon="card-outline"
                  title={title}
                  onPress={() => attempt(() => payWithToken(orderId, token))}
                />
              ))}
            </View>
          )}
          {card === 'page' && (
            <Button
              label="Enter card details"
              icon="card-outline"
              onPress={() => attempt(() => payOnProcessorPage(orderId))}
            />
          )}
          {unit && (
            <Button
              label="Charge to unit"
              look="secondary"
              onPress={() => attempt(() => chargeToUnit(orderId))}
            />
          )}
        </View>
      )}
    </Loaded>
  )
}
