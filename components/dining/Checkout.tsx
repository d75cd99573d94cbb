import { useState } from 'react'
import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Problem } from '@/components/common/Labelled'
import { Notice } from '@/components/common/Notice'
import { Unloaded } from '@/components/common/ReadState'
import type { OrderInput } from '@/domain/contracts/dining'
import { awaitsPayment } from '@/domain/rules/orders'
import { clearCart } from '@/hooks/cart'
import { placeOrder, usePaymentOptions } from '@/hooks/dining'
import { useCramped } from '@/hooks/layout'
import { messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/cache'
import { haptics } from '@/lib/device/haptics'
import { replaceWith } from '@/lib/navigation'

type PayWith = OrderInput['payWith']
type Props = {
  order: Omit<OrderInput, 'payWith'>
  /** Why the order cannot be sent as it is. */
  obstacle: string | null
}

export function Checkout({ order, obstacle }: Props): ReactElement {
  const options = usePaymentOptions()
  const cramped = useCramped()
  const [sending, setSending] = useState<PayWith>()
  const [problem, setProblem] = useState<string>()

  async function send(payWith: PayWith): Promise<void> {
    setSending(payWith)
    setProblem(undefined)
    try {
      const placed = await placeOrder({ ...order, payWith })
      haptics.succeed()
      if (awaitsPayment(placed)) replaceWith('PayOrder', { id: placed.id })
      else replaceWith('DiaryItem', { kind: 'order', id: placed.id })
      clearCart()
    } catch (error) {
      haptics.fail()
      setProblem(messageOf(error))
      setSending(undefined)
    }
    void refresh()
  }

  const action = (payWith: PayWith, label: string, look: 'primary' | 'secondary'): ReactElement => (
    <Button
      label={label}
      look={look}
      busyLabel="Sending…"
      disabled={obstacle !== null || (sending ?? payWith) !== payWith}
      onPress={() => send(payWith)}
      className={cramped ? '' : 'flex-1'}
    />
  )

  if (!options.data) return <Unloaded read={options} />
  const { card, unit } = options.data
  if (card === 'none' && !unit)
    return (
      <Notice message="This building does not take cards. Ask the resident or tenant to order on the unit’s account." />
    )
  return (
    <>
      <Problem message={obstacle ?? problem} />
      <View className={`gap-2 ${cramped ? '' : 'flex-row'}`}>
        {unit && action('unit', 'Charge to unit', card === 'none' ? 'primary' : 'secondary')}
        {card !== 'none' && action('card', 'Pay by card', 'primary')}
      </View>
    </>
  )
}
