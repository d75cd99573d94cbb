import type { ReactElement } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { formatMoney } from '@/domain/rules/money'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useCharges } from '@/hooks/profile'
import { momentLabel } from '@/utils/when'

export function ChargesScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useCharges()}
      empty={{
        icon: 'receipt-outline',
        title: 'No charges',
        detail: 'Services, catering and food charged to your unit are listed here.'
      }}
      renderItem={({ description, amount, userName, createdAt }) => (
        <Row
          title={description}
          detail={joinParts(momentLabel(createdAt, view), userName)}
          trailing={<Text variant="strong">{formatMoney(amount, view)}</Text>}
        />
      )}
    />
  )
}
