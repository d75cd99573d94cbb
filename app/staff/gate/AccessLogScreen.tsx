import type { ReactElement } from 'react'

import { ListScreen } from '@/components/common/ListScreen'
import { Row } from '@/components/common/Row'
import { outcomeLabels } from '@/components/gate/wording'
import type { AccessAttempt } from '@/domain/contracts/doors'
import { joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useAccessLog } from '@/hooks/doors'
import { momentLabel } from '@/utils/when'

const holderLabels = { visitor: 'Visitor', keycard: 'Keycard' }

function whoOf({ channel, userName, holderType, holderName }: AccessAttempt): string {
  if (channel === 'app') return userName || 'A former resident'
  return holderType ? joinParts(holderName, holderLabels[holderType]) : 'Someone'
}

const gotIn = ({ outcome }: AccessAttempt): boolean =>
  outcome === 'opened' || outcome === 'admitted'

export function AccessLogScreen(): ReactElement {
  const view = useViewpoint()
  return (
    <ListScreen
      list={useAccessLog()}
      empty={{
        icon: 'reader-outline',
        title: 'Nothing logged yet',
        detail: 'Every door tap and every scan shows up here.'
      }}
      renderItem={(attempt) => (
        <Row
          icon={gotIn(attempt) ? 'checkmark' : 'close'}
          title={whoOf(attempt)}
          tag={{ label: outcomeLabels[attempt.outcome], warning: !gotIn(attempt) }}
          detail={joinParts(
            momentLabel(attempt.at, view),
            attempt.accessPointName,
            attempt.unitNumber && `Unit ${attempt.unitNumber}`,
            attempt.channel === 'app'
              ? 'From the app'
              : `Scanned by ${attempt.userName || 'former staff'}`
          )}
        />
      )}
    />
  )
}
