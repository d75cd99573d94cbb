import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Notice } from '@/components/common/Notice'
import { Text } from '@/components/common/Text'
import { HOLD_MINUTES } from '@/domain/rules/slots'
import { minutesBetween } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import { useNow } from '@/hooks/clock'

type Props = { until: Instant; onRenew: () => Promise<void>; children: ReactNode }

/** Counts down above its children, and offers a new hold in their place once this one has run out. */
export function HoldTimer({ until, onRenew, children }: Props): ReactElement {
  const seconds = Math.ceil(Math.min(minutesBetween(useNow(1000), until), HOLD_MINUTES) * 60)
  if (seconds <= 0)
    return (
      <>
        <Notice icon="timer-outline" message="Your hold ran out, so others can book this time." />
        <Button label="Hold it again" busyLabel="Holding…" onPress={onRenew} />
      </>
    )
  const tone = seconds <= 60 ? 'amber' : 'muted'
  return (
    <>
      <View role="timer" className="-mt-1.5 flex-row items-center gap-1">
        <Icon name="timer-outline" size={16} color={tone} />
        <Text variant="detail" tone={tone} style={{ fontVariant: ['tabular-nums'] }}>
          Held for you for {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
        </Text>
      </View>
      {children}
    </>
  )
}
