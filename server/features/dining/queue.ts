import { sql } from 'drizzle-orm'

import { orders } from '@/db/schema/dining'
import { nextOrderStatuses } from '@/domain/rules/orders'
import type { OrderStatus } from '@/domain/rules/orders'
import type { QueueSource } from '@/server/features/queue/source'

import { isOpenOrder } from './diary'
import { advanceOrder, cancelOrder } from './service'

const dishes = sql`(select string_agg(concat(line ->> 'qty', ' × ', line ->> 'name'), ', ') from jsonb_array_elements(${orders.lines}) line)`

/** The kitchen's tickets: an order becomes one only when it is paid or charged to the unit. */
export const orderQueue: QueueSource = {
  from: sql`${orders}`,
  fields: {
    id: orders.id,
    title: sql`${orders.venueName} || ': ' || ${orders.title}`,
    detail: sql`concat_ws(' · ', ${dishes}, nullif(${orders.notes}, ''))`,
    status: orders.status,
    due: orders.forTime,
    householdId: orders.householdId,
    userId: orders.userId
  },
  open: () => sql`${isOpenOrder} and ${orders.payment} in ('paid', 'unit_charge')`,
  nextStatuses: (status) => [...nextOrderStatuses[status as OrderStatus], 'cancelled'],
  setStatus: (ctx, id, status, reason) =>
    status === 'cancelled'
      ? cancelOrder(ctx, id, reason)
      : advanceOrder(ctx, id, status as OrderStatus)
}
