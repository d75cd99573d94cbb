import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

import { Button } from '@/components/common/Button'
import { Facts } from '@/components/common/Facts'
import { Notice } from '@/components/common/Notice'
import { Loaded, Loading } from '@/components/common/ReadState'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { receiptOf } from '@/components/diary/kinds/order'
import { PaymentChoices } from '@/components/dining/PaymentChoices'
import type { Order } from '@/domain/contracts/dining'
import { formatMoney } from '@/domain/rules/money'
import { awaitsPayment } from '@/domain/rules/orders'
import { formatTime } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { cancelOrder } from '@/hooks/dining'
import { useDiaryItem } from '@/hooks/home'
import { payWithToken } from '@/hooks/orderPayment'
import { go, goBackTo } from '@/lib/navigation'
import type { ScreenProps } from '@/lib/navigation'

function LastTry({ order }: { order: Order }): ReactElement | null {
  if (order.payment === 'failed')
    return <Notice message="Payment failed: the card was declined. Try another way to pay." />
  return order.cardInDoubt ? (
    <Notice message="The card processor has not answered. Try again; you will not be charged twice." />
  ) : null
}

export function PayOrderScreen({
  route: {
    params: { id, token }
  }
}: ScreenProps<'PayOrder'>): ReactElement {
  const read = useDiaryItem('order', id)
  const view = useViewpoint()
  const isFocused = useIsFocused()
  const [isPaying, setPaying] = useState(false)
  const isSettled = read.data !== undefined && !awaitsPayment(read.data)

  function attempt(pay: () => Promise<unknown>): void {
    setPaying(true)
    void pay().finally(() => setPaying(false))
  }

  useEffect(() => {
    // Going to the same screen without the token takes it out of the address.
    if (token) void payWithToken(id, token).then(() => go('PayOrder', { id }))
  }, [id, token])

  useEffect(() => {
    if (isSettled && isFocused && !token) goBackTo('DiaryItem', { kind: 'order', id })
  }, [isSettled, isFocused, token, id])

  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>
        {(order) => (
          <>
            <View>
              <Text variant="title">Pay {formatMoney(order.total, view)}</Text>
              {order.payBy && (
                <Text tone="muted">
                  The kitchen gets your order once it is paid. It is held until{' '}
                  {formatTime(order.payBy, view)}.
                </Text>
              )}
            </View>
            {isPaying || token || isSettled ? (
              <Loading />
            ) : (
              <>
                <LastTry order={order} />
                <PaymentChoices orderId={id} attempt={attempt} />
              </>
            )}
            <Facts facts={receiptOf(order, view)} />
            <Button label="Cancel order" look="danger" onPress={() => cancelOrder(order)} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
