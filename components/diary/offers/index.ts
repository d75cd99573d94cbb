import type { Recommendation } from '@/domain/contracts/home'
import type { RefType } from '@/domain/contracts/vocabulary'
import { dateIn } from '@/domain/rules/time'
import { requestNow, reserveNow } from '@/hooks/diaryCommands'
import { go } from '@/lib/navigation'
import type { Viewpoint } from '@/utils/when'

import { dishOffer } from './dish'
import { eventOffer } from './event'
import type { Offer } from './offer'

const onItsDay = (
  { refId, slot }: Recommendation,
  view: Viewpoint
): { id: string; date?: string } => ({ id: refId, date: slot && dateIn(slot.start, view.timeZone) })

export const offers: Record<RefType, Offer> = {
  amenity: {
    verb: 'Book',
    accept: ({ refId, slot }) => slot && reserveNow(refId, slot),
    open: (recommendation, view) => go('Amenity', onItsDay(recommendation, view))
  },
  service: {
    verb: 'Book',
    accept: ({ refId, slot, entryId }) =>
      slot && requestNow({ serviceId: refId, slotStart: slot.start, entryId }),
    open: (recommendation, view) => go('Service', onItsDay(recommendation, view))
  },
  dish: dishOffer,
  event: eventOffer
}
