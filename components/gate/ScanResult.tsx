import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { Verdict } from '@/domain/contracts/gate'
import { useViewpoint } from '@/hooks/clock'
import { rangeLabel } from '@/utils/when'

import { outcomeLabels, refusalDetails } from './wording'

/** `failure` is set where there was no verdict, such as when the door did not answer. */
export type Outcome = Verdict & { failure?: string }

export function ScanResult({
  outcome: { admitted, reason, holder, failure }
}: {
  outcome: Outcome
}): ReactElement {
  const view = useViewpoint()
  const tone = admitted ? 'white' : 'slate'
  const title = admitted
    ? 'Admitted'
    : reason
      ? `Refused: ${outcomeLabels[reason].toLowerCase()}`
      : 'Not admitted'
  const detail = reason
    ? refusalDetails[reason]
    : (failure ?? (!holder && 'The door is open. Welcome.'))
  return (
    <View
      role="alert"
      className={`flex-row items-center gap-3 rounded-2xl border-2 p-3 ${admitted ? 'border-slate bg-slate' : 'border-danger'}`}>
      <Icon
        name={admitted ? 'checkmark-circle' : 'close-circle'}
        size={40}
        color={admitted ? 'white' : 'danger'}
      />
      <View className="flex-1">
        <Text variant="lead" tone={admitted ? 'white' : 'danger'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone={tone}>
            {detail}
          </Text>
        ) : null}
        {holder && (
          <>
            <Text variant="strong" tone={tone}>
              {holder.name || 'Guest'}, for {holder.unitNumber}
            </Text>
            <Text variant="detail" tone={tone}>
              {rangeLabel({ start: holder.from, end: holder.to }, view)}
            </Text>
          </>
        )}
      </View>
    </View>
  )
}
