import type { ReactElement } from 'react'

import { Text } from '@/components/common/Text'
import type { Slot } from '@/domain/contracts/slots'
import { fitsGrid } from '@/domain/rules/slotChoice'
import { rangeFrom } from '@/domain/rules/slots'
import { overlaps } from '@/domain/rules/time'
import { formatTime } from '@/domain/rules/wording'
import { useViewpoint } from '@/hooks/clock'
import { useTimeColumns } from '@/hooks/layout'
import type { SlotChoice } from '@/hooks/slots'

import { Cells } from './Cells'
import type { Cell } from './Cells'

type Props = { slots: Slot[]; choice: SlotChoice; seatCount?: number }

/** The day's remaining slots. One can be picked if the chosen length fits from it. */
export function TimeGrid({
  slots,
  choice: { picked, range, change },
  seatCount
}: Props): ReactElement {
  const view = useViewpoint()
  const columns = useTimeColumns()
  const chosen = range && fitsGrid(slots, range) ? range : null

  function cellOf(slot: Slot): Cell {
    const label = formatTime(slot.start, view)
    if (!slot.free)
      return { label, spokenLabel: `${label}, unavailable`, caption: 'Taken', look: 'taken' }
    const isChosen = chosen !== null && overlaps(slot, chosen)
    const fits = fitsGrid(slots, rangeFrom(slot.start, picked.minutes))
    if (!fits && !isChosen)
      return {
        label,
        spokenLabel: `${label}, not free for that long`,
        caption: 'Won’t fit',
        look: 'unfit'
      }
    const caption =
      seatCount && slot.takenSeats?.length
        ? `${seatCount - slot.takenSeats.length} left`
        : undefined
    return {
      label,
      caption,
      spokenLabel: caption ? `${label}, ${caption}` : label,
      look: isChosen ? 'chosen' : 'free',
      onPress: fits ? () => change({ start: slot.start }) : undefined
    }
  }

  const ahead = slots.filter(({ start }) => start >= view.now)
  if (ahead.length === 0)
    return <Text tone="muted">No times are left on this day. Pick another.</Text>
  return <Cells label="Time" role="radio" columns={columns} cells={ahead.map(cellOf)} />
}
