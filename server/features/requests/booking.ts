import { and, eq, inArray } from 'drizzle-orm'

import { series, serviceRequests } from '@/db/schema/requests'
import { only } from '@/db/sql'
import type {
  RequestInput,
  SeriesPreview,
  ServiceRequest,
  SkippedDate
} from '@/domain/contracts/requests'
import { seriesStarts } from '@/domain/rules/series'
import type { Repeat } from '@/domain/rules/series'
import { rangeFrom, rangeProblem, serviceHours } from '@/domain/rules/slots'
import { dateIn } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'
import type { Context, HouseholdContext } from '@/server/core/context'
import { enforce, found, Refusal } from '@/server/core/refusal'
import { diaryChanged, reminderTime } from '@/server/features/diary/service'
import { entriesOf } from '@/server/features/people/service'
import { rescore } from '@/server/features/recommendations/service'

import { lockService, slotRefusal } from './catalog'
import type { ServiceRow } from './catalog'
import { requestDiary } from './diary'
import { serviceSuggestions } from './suggestions'

type Plan = { starts: Instant[]; skipped: SkippedDate[]; seriesId: string | null }

export async function previewSeries(
  ctx: Context,
  service: ServiceRow,
  first: Instant,
  repeat: Repeat
): Promise<SeriesPreview> {
  const { timeZone } = ctx.building
  enforce(
    rangeProblem(rangeFrom(first, service.durationMin), serviceHours(service), ctx.now, timeZone),
    'slotStart'
  )
  enforce(
    repeat.until < dateIn(first, timeZone) && 'The repeat must end on or after its first date.',
    'repeat.until'
  )
  const { starts, capped } = seriesStarts(first, repeat, timeZone)
  const dates: SeriesPreview['dates'] = []
  for (const slotStart of starts)
    dates.push({
      slotStart,
      problem: (await slotRefusal(ctx, service, slotStart))?.message ?? null
    })
  return { dates, capped }
}

async function planSeries(
  ctx: HouseholdContext,
  service: ServiceRow,
  first: Instant,
  repeat: Repeat
): Promise<Plan> {
  const { dates } = await previewSeries(ctx, service, first, repeat)
  const starts = dates.filter((date) => !date.problem).map((date) => date.slotStart)
  if (starts.length === 0)
    throw new Refusal('slot_taken', 'None of those dates is free.', 'slotStart')
  const skipped = dates.flatMap(({ slotStart, problem }) =>
    problem ? [{ slotStart, reason: problem }] : []
  )
  const { id } = only(
    await ctx.db
      .insert(series)
      .values({
        ...repeat,
        userId: ctx.actor.id,
        serviceId: service.id,
        firstStart: first,
        skipped
      })
      .returning()
  )
  return { starts, skipped, seriesId: id }
}

async function planOne(
  ctx: HouseholdContext,
  service: ServiceRow,
  { slotStart, fills }: RequestInput
): Promise<Plan> {
  const refusal = await slotRefusal(ctx, service, slotStart)
  if (refusal) throw refusal
  if (fills) {
    const isOwn = and(
      eq(series.id, fills.seriesId),
      eq(series.userId, ctx.actor.id),
      eq(series.serviceId, service.id)
    )
    const { skipped } = found((await ctx.db.select().from(series).where(isOwn))[0], 'series')
    const rest = skipped.filter((date) => date.slotStart !== fills.slotStart)
    if (rest.length === skipped.length)
      throw new Refusal('conflict', 'That date is no longer missing from the series.')
    await ctx.db.update(series).set({ skipped: rest }).where(isOwn)
  }
  return { starts: [slotStart], skipped: [], seriesId: fills?.seriesId ?? null }
}

/** A household with one pet or vehicle need not say which. */
async function entryFor(
  ctx: HouseholdContext,
  service: ServiceRow,
  entryId?: string
): Promise<string | null> {
  const entries = service.forKind
    ? await entriesOf(ctx, ctx.actor.householdId, service.forKind)
    : []
  if (entryId)
    return found(
      entries.find((entry) => entry.id === entryId),
      service.forKind ?? 'pet or vehicle'
    ).id
  return entries.length === 1 ? only(entries).id : null
}

export async function bookService(
  ctx: HouseholdContext,
  input: RequestInput
): Promise<{ created: ServiceRequest[]; skipped: SkippedDate[] }> {
  const { id: userId, householdId } = ctx.actor
  const service = await lockService(ctx, input.serviceId)
  enforce(
    Boolean(input.repeat && input.fills) && 'A date that fills a series cannot repeat.',
    'repeat'
  )
  const entryId = await entryFor(ctx, service, input.entryId)
  const { starts, skipped, seriesId } = await (input.repeat
    ? planSeries(ctx, service, input.slotStart, input.repeat)
    : planOne(ctx, service, input))
  if (input.renews)
    await ctx.db
      .update(series)
      .set({ renewed: true })
      .where(and(eq(series.id, input.renews), eq(series.userId, userId)))

  const shared = {
    serviceId: service.id,
    userId,
    householdId,
    price: service.price,
    notes: input.notes,
    entryId,
    seriesId,
    status: 'requested'
  } as const
  const rows = await ctx.db
    .insert(serviceRequests)
    .values(
      starts.map((start) => ({
        ...shared,
        ...rangeFrom(start, service.durationMin),
        remindAt: reminderTime(ctx, start)
      }))
    )
    .returning({ id: serviceRequests.id })
  await rescore(ctx, serviceSuggestions, userId, service.id)
  diaryChanged(ctx, userId)
  return {
    created: await requestDiary.select(
      ctx,
      inArray(
        serviceRequests.id,
        rows.map(({ id }) => id)
      )
    ),
    skipped
  }
}
