import { and, eq, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { menuItems, orders, venues } from '@/db/schema/dining'
import { only } from '@/db/sql'
import type { PageQuery } from '@/domain/contracts/fields'
import type { Dish, DishInput, Menu, Venue, VenueInput } from '@/domain/contracts/venues'
import type { Context } from '@/server/core/context'
import { publish } from '@/server/core/events'
import { paging } from '@/server/core/paging'
import type { Page } from '@/server/core/paging'
import { enforce, found } from '@/server/core/refusal'

import { cancelUnstartedOrders } from './changes'

/** A menu is sent whole, so that it can be filtered and read offline. */
const MAX_DISHES = 200

const catalogChanged = (ctx: Context): void => publish(ctx, 'everyone', { type: 'catalog.changed' })

export async function listVenues(
  ctx: Context,
  query: PageQuery,
  filter?: SQL
): Promise<Page<Venue>> {
  const { where, orderBy, limit, page } = paging(query, {
    by: venues.name,
    id: venues.id,
    direction: 'asc',
    type: 'text'
  })
  return page(
    await ctx.db.select().from(venues).where(and(filter, where)).orderBy(orderBy).limit(limit),
    (venue) => venue.name
  )
}

export const readVenue = async (ctx: Context, id: string): Promise<Venue> =>
  found((await ctx.db.select().from(venues).where(eq(venues.id, id)))[0], 'venue')

export const readDish = async (ctx: Context, id: string): Promise<Dish> =>
  found((await ctx.db.select().from(menuItems).where(eq(menuItems.id, id)))[0], 'dish')

const onMenuOf = (venueId: string): SQL | undefined =>
  and(eq(menuItems.venueId, venueId), eq(menuItems.active, true))

/** A retired venue has no dishes. */
export async function readMenu(ctx: Context, id: string): Promise<Menu> {
  const venue = await readVenue(ctx, id)
  const dishes = venue.active
    ? await ctx.db
        .select()
        .from(menuItems)
        .where(onMenuOf(id))
        .orderBy(menuItems.createdAt, menuItems.name)
    : []
  return { ...venue, dishes }
}

export async function listDishes(
  ctx: Context,
  venueId: string,
  query: PageQuery
): Promise<Page<Dish>> {
  await readVenue(ctx, venueId)
  const { where, orderBy, limit, page } = paging(query, {
    by: menuItems.name,
    id: menuItems.id,
    direction: 'asc',
    type: 'text'
  })
  return page(
    await ctx.db
      .select()
      .from(menuItems)
      .where(and(eq(menuItems.venueId, venueId), where))
      .orderBy(orderBy)
      .limit(limit),
    (dish) => dish.name
  )
}

export async function addVenue(ctx: Context, input: VenueInput): Promise<Venue> {
  catalogChanged(ctx)
  return only(await ctx.db.insert(venues).values(input).returning())
}

/** Every change to a venue or its menu starts here, which makes it and new orders take turns. */
export async function changeVenue(
  ctx: Context,
  id: string,
  values: Partial<Venue> = {}
): Promise<Venue> {
  catalogChanged(ctx)
  const [venue] = await ctx.db
    .update(venues)
    .set({ ...values, version: sql`${venues.version} + 1` })
    .where(eq(venues.id, id))
    .returning()
  return found(venue, 'venue')
}

export async function setVenueActive(ctx: Context, id: string, active: boolean): Promise<Venue> {
  const venue = await changeVenue(ctx, id, { active })
  if (!active)
    await cancelUnstartedOrders(
      ctx,
      eq(orders.venueId, id),
      `${venue.name} no longer takes orders.`
    )
  return venue
}

const enforceMenuSize = async (ctx: Context, venueId: string): Promise<void> =>
  enforce(
    (await ctx.db.$count(menuItems, onMenuOf(venueId))) > MAX_DISHES &&
      `A menu holds at most ${MAX_DISHES} dishes. Retire one first.`
  )

export async function addDish(ctx: Context, venueId: string, input: DishInput): Promise<Dish> {
  await changeVenue(ctx, venueId)
  const dish = only(
    await ctx.db
      .insert(menuItems)
      .values({ ...input, venueId, createdAt: ctx.now })
      .returning()
  )
  await enforceMenuSize(ctx, venueId)
  return dish
}

export async function changeDish(ctx: Context, id: string, values: Partial<Dish>): Promise<Dish> {
  const { venueId } = await readDish(ctx, id)
  await changeVenue(ctx, venueId)
  const dish = only(
    await ctx.db
      .update(menuItems)
      .set({ ...values, venueId })
      .where(eq(menuItems.id, id))
      .returning()
  )
  await enforceMenuSize(ctx, venueId)
  return dish
}
