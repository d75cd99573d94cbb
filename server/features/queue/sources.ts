import type { QueueKind } from '@/domain/contracts/queue'
import { conciergeQueue } from '@/server/features/concierge/queue'
import { orderQueue } from '@/server/features/dining/queue'
import { parcelQueue } from '@/server/features/parcels/queue'
import { requestQueue } from '@/server/features/requests/queue'
import { reservationQueue } from '@/server/features/reservations/queue'
import { valetQueue } from '@/server/features/valet/queue'

import type { QueueSource } from './source'

export const queueSources: Record<QueueKind, QueueSource> = {
  request: requestQueue,
  reservation: reservationQueue,
  parcel: parcelQueue,
  valet: valetQueue,
  order: orderQueue,
  concierge: conciergeQueue
}
