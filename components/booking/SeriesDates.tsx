import type { ReactElement } from 'react'

import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Notice } from '@/components/common/Notice'
import { Loaded } from '@/components/common/ReadState'
import { Text } from '@/components/common/Text'
import { MAX_SERIES_DATES } from '@/domain/rules/series'
import type { Repeat } from '@/domain/rules/series'
import type { Instant } from '@/domain/rules/time'
import { countOf, formatMoment, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useSeriesPreview } from '@/hooks/requests'

type Props = { serviceId: string; first: Instant; repeat: Repeat }

/** The dates that Confirm would book, those that it would skip, and the cap. */
export function SeriesDates({ serviceId, first, repeat }: Props): ReactElement {
  const view = useViewpoint()
  return (
    <Loaded read={useSeriesPreview(serviceId, first, repeat)}>
      {({ dates, capped }) => {
        const skipped = dates.filter(({ problem }) => problem).length
        return (
          <Card className="gap-2">
            <Text variant="strong" aria-live="polite">
              {joinParts(
                `${countOf(dates.length - skipped, 'date')} will be booked`,
                skipped > 0 && `${skipped} skipped`
              )}
            </Text>
            {dates.map(({ slotStart, problem }) => (
              <View key={slotStart} accessible className="flex-row gap-2">
                <Icon
                  name={problem ? 'close-circle' : 'checkmark-circle-outline'}
                  size={20}
                  color={problem ? 'amber' : 'slate'}
                />
                <Text variant="detail" tone={problem ? 'amber' : 'slate'} className="flex-1">
                  {joinParts(formatMoment(slotStart, view), problem)}
                </Text>
              </View>
            ))}
            {capped && (
              <Notice
                message={`A repeat has at most ${MAX_SERIES_DATES} dates. You can renew it from the last one.`}
              />
            )}
          </Card>
        )
      }}
    </Loaded>
  )
}
