import { useState } from 'react'
import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { formatSeats, joinParts } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import type { Hold } from '@/hooks/hold'
import type { DayGrid, SlotChoice } from '@/hooks/slots'
import { isAway, rangeLabel } from '@/utils/when'

import { HoldTimer } from './HoldTimer'

type Props = {
  form: { submit: () => void; busy: boolean; problem: string | undefined }
  choice: SlotChoice
  grid: DayGrid
  hold?: Hold
  /** What is still to do besides picking a free time. */
  missing?: string | false
  /** Goes under the time, such as the price. */
  terms?: string | false
  children: ReactNode
}

/** A form around a slot picker. Its footer says what Confirm would book, or what is still missing. */
export function BookingScreen({
  form,
  choice: { picked, range },
  grid,
  hold,
  missing,
  terms,
  children
}: Props): ReactElement {
  const view = useViewpoint()
  // A refusal is about what was picked then, and goes when something else is.
  const [tried, setTried] = useState(picked)
  // A slot that begins while it is held can still be confirmed.
  const isHeld = Boolean(range && hold?.held?.start === range.start)
  const todo = !range
    ? 'Pick a time'
    : grid.fits === false && !isHeld
      ? 'That time is not free. Pick another.'
      : missing
  const detail = joinParts(formatSeats(grid.seats), terms, isAway(view) && 'Building time')
  const confirm = (
    <Button
      label="Confirm"
      busyLabel="Confirming…"
      busy={form.busy}
      disabled={Boolean(todo) && !form.busy}
      onPress={() => {
        setTried(picked)
        form.submit()
      }}
    />
  )
  return (
    <Screen
      onRefresh={grid.slots.refetch}
      problem={tried === picked ? form.problem : undefined}
      footer={
        <>
          <View aria-live="polite">
            <Text variant="strong" tone={todo ? 'muted' : 'slate'}>
              {todo || (range && rangeLabel(range, view))}
            </Text>
            {!todo && detail ? <Text variant="detail">{detail}</Text> : null}
          </View>
          {hold?.held?.holdUntil && range ? (
            <HoldTimer until={hold.held.holdUntil} onRenew={() => hold.take(range)}>
              {confirm}
            </HoldTimer>
          ) : (
            confirm
          )}
        </>
      }>
      {children}
    </Screen>
  )
}
