import { eq } from 'drizzle-orm'

import { parcelPhotos, parcels } from '@/db/schema/parcels'
import { only } from '@/db/sql'
import type { IntakeInput, Parcel } from '@/domain/contracts/parcels'
import { dayRange } from '@/domain/rules/time'
import { joinParts } from '@/domain/rules/wording'
import type { Context } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'
import { linkTo } from '@/server/features/diary/service'
import { notify, withdrawNotices } from '@/server/features/notifications/service'
import { occupantsOf } from '@/server/features/people/service'

import { announce, changeParcel, lockParcels } from './changes'
import type { ParcelRow } from './changes'
import { parcelDiary } from './diary'

const photoSignatures = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e47' }

async function householdIn(ctx: Context, unitId: string): Promise<string> {
  const household = await occupantsOf(ctx, unitId)
  if (!household)
    throw new Refusal('rule_broken', 'Nobody is registered as living in that unit.', 'unitId')
  return household.id
}

async function savePhoto(ctx: Context, parcelId: string, base64: string): Promise<void> {
  const content = Buffer.from(base64, 'base64')
  const mediaType = Object.entries(photoSignatures).find(([, signature]) =>
    content.toString('hex', 0, 4).startsWith(signature)
  )?.[0]
  if (!mediaType) throw new Refusal('invalid_input', 'The photo must be a JPEG or a PNG.', 'photo')
  await ctx.db.insert(parcelPhotos).values({ parcelId, mediaType, content })
}

const tell = (ctx: Context, householdId: string, parcel: Parcel, title: string): Promise<void> =>
  notify(
    ctx,
    { household: householdId },
    {
      topic: 'parcels',
      title,
      body: joinParts(parcel.carrier, parcel.addressee && `For ${parcel.addressee}`),
      link: linkTo(parcel)
    }
  )

const ARRIVED = 'A parcel has arrived'

function enforceAtDesk(row: ParcelRow): void {
  if (row.status !== 'at_desk')
    throw new Refusal('conflict', `The ${row.carrier} parcel is not at the desk.`)
}

export async function logParcel(
  ctx: Context,
  { unitId, expectedId, photo, ...label }: IntakeInput
): Promise<Parcel> {
  const householdId = await householdIn(ctx, unitId)
  const arrival = {
    ...label,
    status: 'at_desk',
    start: ctx.now,
    end: null,
    hasPhoto: Boolean(photo)
  } as const
  let parcel: Parcel
  if (expectedId) {
    const expected = only(
      await lockParcels(ctx, [expectedId], eq(parcels.householdId, householdId))
    )
    if (expected.status !== 'expected')
      throw new Refusal('conflict', 'That expected parcel has already been logged.')
    parcel = await changeParcel(ctx, expected, {
      ...arrival,
      handlingStatus: expected.handling === 'none' ? null : 'requested'
    })
  } else {
    const row = only(
      await ctx.db
        .insert(parcels)
        .values({ ...arrival, householdId, updatedAt: ctx.now })
        .returning()
    )
    announce(ctx, row)
    parcel = await parcelDiary.read(ctx, row.id)
  }
  if (photo) await savePhoto(ctx, parcel.id, photo)
  await tell(ctx, householdId, parcel, ARRIVED)
  return parcel
}

export async function releaseParcels(
  ctx: Context,
  ids: string[],
  collectedBy: string
): Promise<Parcel[]> {
  const released: Parcel[] = []
  for (const row of await lockParcels(ctx, ids)) {
    enforceAtDesk(row)
    released.push(
      await changeParcel(ctx, row, {
        status: 'collected',
        collectedAt: ctx.now,
        collectedBy,
        handlingStatus: row.handlingStatus === 'done' ? 'done' : null
      })
    )
  }
  return released
}

/** What the wrong household asked for does not follow the parcel, and a parcel they expect stays expected. */
export async function correctUnit(ctx: Context, id: string, unitId: string): Promise<Parcel> {
  const row = only(await lockParcels(ctx, [id]))
  enforceAtDesk(row)
  const householdId = await householdIn(ctx, unitId)
  enforce(
    householdId === row.householdId && 'The parcel is already logged for that unit.',
    'unitId'
  )
  const { carrier, instructions, handling, expectedOn } = row
  if (expectedOn) {
    await ctx.db.insert(parcels).values({
      carrier,
      instructions,
      handling,
      expectedOn,
      ...dayRange(expectedOn, ctx.building.timeZone),
      householdId: row.householdId,
      status: 'expected',
      updatedAt: ctx.now
    })
  }
  await withdrawNotices(ctx, { household: row.householdId }, linkTo({ kind: 'parcel', id }))
  announce(ctx, row)
  const parcel = await changeParcel(ctx, row, {
    householdId,
    instructions: '',
    handling: 'none',
    handlingStatus: null,
    expectedOn: null
  })
  await tell(ctx, householdId, parcel, ARRIVED)
  return parcel
}

const handledTitles = {
  hold: 'Your parcel is being held',
  deliver: 'Your parcel is at your door',
  fridge: 'Your parcel is in the fridge'
}

export async function finishHandling(ctx: Context, id: string): Promise<void> {
  const row = only(await lockParcels(ctx, [id]))
  if (row.handlingStatus !== 'requested' || row.handling === 'none')
    throw new Refusal('conflict', 'Nothing is asked for this parcel now.')
  const delivery =
    row.handling === 'deliver' ? ({ status: 'delivered', collectedAt: ctx.now } as const) : {}
  await tell(
    ctx,
    row.householdId,
    await changeParcel(ctx, row, { ...delivery, handlingStatus: 'done' }),
    handledTitles[row.handling]
  )
}
