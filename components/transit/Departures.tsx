import { useState } from 'react'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Row } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { DepartureBoard } from '@/domain/contracts/transit'
import { NEARBY_METRES } from '@/domain/rules/transit'
import { formatTime, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useCramped } from '@/hooks/layout'
import { countdown, pastLabel } from '@/utils/when'

const FIRST_SHOWN = 4

const whyEmpty: Record<DepartureBoard['timetable'], string> = {
  current: `Nothing leaves within ${NEARBY_METRES} m in the next two hours.`,
  not_started: 'The building’s timetable has not started yet.',
  expired: 'The timetable has expired. Ask the front desk to load a new one.',
  missing: 'The building has no timetable yet. Ask the front desk to load one.'
}

export function Departures({
  board: { asOf, near, timetable, items }
}: {
  board: DepartureBoard
}): ReactElement {
  const view = useViewpoint()
  const cramped = useCramped()
  const [showsAll, setShowsAll] = useState(false)
  const ahead = items.filter(({ departure }) => departure >= view.now)
  return (
    <Card>
      <Text variant="detail">
        {joinParts(
          near === 'you' ? 'Near you' : 'Near the building',
          `as of ${pastLabel(asOf, view)}`
        )}
      </Text>
      {ahead.length === 0 && (
        <Text className="pt-2">
          {items.length > 0
            ? 'The saved departures have all left. Connect to see the next.'
            : whyEmpty[timetable]}
        </Text>
      )}
      {ahead
        .slice(0, showsAll ? undefined : FIRST_SHOWN)
        .map(({ departure, tripId, stopId, stopName, route, headsign }) => (
          <Row
            key={joinParts(departure, tripId, stopId)}
            title={`${route} to ${headsign}`}
            detail={joinParts(
              cramped && formatTime(departure, view),
              stopName,
              departure === view.now ? 'now' : countdown(departure, view)
            )}
            trailing={!cramped && <Text variant="strong">{formatTime(departure, view)}</Text>}
          />
        ))}
      {ahead.length > FIRST_SHOWN && (
        <Button
          label={showsAll ? 'Show fewer' : 'Show more'}
          look="link"
          className="-mb-3"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  )
}
