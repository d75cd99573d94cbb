import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { AffectedItem } from '@/domain/contracts/manage'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { dayOf, momentLabel } from '@/utils/when'

const MAX_SHOWN = 200

export function AffectedRows({ items }: { items: AffectedItem[] }): ReactElement {
  const view = useViewpoint()
  return (
    <View>
      {items.slice(0, MAX_SHOWN).map(({ id, kind, title, start, who }) => (
        <Row
          key={id}
          title={title}
          detail={joinParts((kind === 'parcel' ? dayOf : momentLabel)(start, view), who)}
        />
      ))}
      {items.length > MAX_SHOWN && (
        <Text variant="detail" className="pt-3">
          And {items.length - MAX_SHOWN} more.
        </Text>
      )}
    </View>
  )
}
