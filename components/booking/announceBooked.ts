import { countOf, joinParts, sentenceCase } from '@/domain/rules/wording'
import type { Booked } from '@/hooks/requests'
import { choose } from '@/lib/dialog'
import { go } from '@/lib/navigation'
import { toast } from '@/lib/toast'
import { momentLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

import { shortDateOf } from './wording'

/** Says how many dates were booked. Skipped ones must not be missed, so they get a dialog. */
export async function announceBooked({ created, skipped }: Booked, view: Viewpoint): Promise<void> {
  const [first] = created
  if (!first) return
  const count = countOf(created.length, 'date')
  if (skipped.length === 0) {
    const series = created.length > 1 && first.series
    return toast({
      title: `${first.title} booked`,
      detail: joinParts(
        momentLabel(first.start, view),
        series && `${sentenceCase(series.freq)}, ${count}`
      )
    })
  }
  const fills = await choose({
    title: `${count} booked, ${skipped.length} skipped`,
    message: `You can add a skipped date to ${first.title} at another time, now or later from Home.`,
    closeLabel: 'Done',
    choices: skipped.map(({ slotStart, reason }) => ({
      label: shortDateOf(slotStart, view),
      detail: reason,
      icon: 'add-circle-outline',
      value: slotStart
    }))
  })
  if (fills) go('Service', { id: first.serviceId, like: first.id, fills })
}
