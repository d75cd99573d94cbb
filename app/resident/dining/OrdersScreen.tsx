import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { describe, openItem } from '@/components/diary/describe'
import { listLines } from '@/components/dining/wording'
import { useViewpoint } from '@/hooks/clock'
import { useOrders } from '@/hooks/dining'
import { go } from '@/lib/navigation'

export function OrdersScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useOrders()}
      empty={{
        icon: 'receipt-outline',
        title: 'No orders yet',
        detail: 'What you order shows up here.'
      }}
      footer={<Button label="Order food" onPress={() => go('OrderFood')} />}
      renderItem={(order) => {
        const { icon, when, detail, tag } = describe(order, view)
        return (
          <Row
            icon={icon}
            title={when}
            detail={`${detail}\n${listLines(order)}`}
            tag={order.status === 'delivered' ? undefined : tag}
            onPress={() => openItem(order)}
          />
        )
      }}
    />
  )
}
