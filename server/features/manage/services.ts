import { and, desc, eq, inArray, notInArray } from 'drizzle-orm'

import { serviceRequests, services } from '@/db/schema/requests'
import { only } from '@/db/sql'
import type { AffectedItem, Cancellation, ServiceInput } from '@/domain/contracts/manage'
import type { Service } from '@/domain/contracts/requests'
import { unfitRequests } from '@/domain/rules/catalog'
import type { Context } from '@/server/core/context'
import { found } from '@/server/core/refusal'
import { cancelUnstartedRequests } from '@/server/features/requests/service'

import { agreedReason, bookedBy, catalogChanged } from './catalog'

const asRow = (input: ServiceInput): typeof services.$inferInsert => ({
  ...input,
  forSpecies: (input.forKind === 'pet' && input.forSpecies) || null
})

export const allServices = (ctx: Context): Promise<Service[]> =>
  ctx.db.select().from(services).orderBy(desc(services.active), services.name)

export async function addService(ctx: Context, input: ServiceInput): Promise<Service> {
  catalogChanged(ctx)
  return only(await ctx.db.insert(services).values(asRow(input)).returning())
}

export async function affectedRequests(
  ctx: Context,
  id: string,
  input: ServiceInput
): Promise<AffectedItem[]> {
  const { name } = found(
    (await ctx.db.select().from(services).where(eq(services.id, id)))[0],
    'service'
  )
  const open = await ctx.db
    .select({
      id: serviceRequests.id,
      start: serviceRequests.start,
      end: serviceRequests.end,
      status: serviceRequests.status,
      who: bookedBy(serviceRequests)
    })
    .from(serviceRequests)
    .where(
      and(
        eq(serviceRequests.serviceId, id),
        notInArray(serviceRequests.status, ['done', 'cancelled'])
      )
    )
    .orderBy(serviceRequests.start, serviceRequests.id)
  return unfitRequests(input, open, ctx.now, ctx.building.timeZone).map((each) => ({
    ...each,
    kind: 'request',
    title: name
  }))
}

export async function changeService(
  ctx: Context,
  id: string,
  { cancel, ...input }: ServiceInput & { cancel?: Cancellation }
): Promise<Service> {
  // Updating first takes the lock that every request takes, so none slips in after the check.
  const service = found(
    (await ctx.db.update(services).set(asRow(input)).where(eq(services.id, id)).returning())[0],
    'service'
  )
  const unfit = await affectedRequests(ctx, id, input)
  await cancelUnstartedRequests(
    ctx,
    inArray(
      serviceRequests.id,
      unfit.map((each) => each.id)
    ),
    agreedReason(unfit.length, cancel)
  )
  catalogChanged(ctx)
  return service
}
