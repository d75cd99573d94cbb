import { changeSpots } from '@/hooks/events'
import { go } from '@/lib/navigation'

import type { Offer } from './offer'

export const eventOffer: Offer = {
  verb: 'Book',
  accept: ({ refId }) => changeSpots(refId, { from: 0, to: 1 }),
  open: ({ refId }) => go('Event', { id: refId })
}
