import { sql } from 'drizzle-orm'

import { orders } from '@/db/schema/dining'
import { literal } from '@/db/sql'
import type { Order } from '@/domain/contracts/dining'
import { diarySource, viewer } from '@/server/features/diary/service'

export const isOpenOrder = sql`${orders.status} in ('placed', 'preparing', 'ready')`

export const orderDiary = diarySource<Order>({
  kind: 'order',
  noun: 'order',
  from: sql`${orders}`,
  fields: {
    id: orders.id,
    title: orders.title,
    status: orders.status,
    start: orders.forTime,
    end: sql`null`,
    timing: literal('timed'),
    open: isOpenOrder,
    refId: orders.mainItemId,
    userId: orders.userId,
    venueId: orders.venueId,
    venueName: orders.venueName,
    mode: orders.mode,
    forTime: orders.forTime,
    lines: orders.lines,
    deliveryFee: orders.deliveryFee,
    total: orders.total,
    payment: orders.payment,
    payBy: orders.payBy,
    cardInDoubt: sql`${orders.unansweredCharges} > 0`,
    notes: orders.notes,
    cancelReason: orders.cancelReason
  },
  owned: sql`${orders.userId} = ${viewer.userId}`,
  listed: sql`${isOpenOrder} or (${orders.forTime} >= ${viewer.dayStart} and ${orders.status} = 'delivered')`
})
