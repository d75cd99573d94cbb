import { eq } from 'drizzle-orm'
import QRCode from 'qrcode'

import { accessGrants } from '@/db/schema/access'
import { formatCode, formatSchedule, lastDayOf, readCode, stateOf } from '@/domain/rules/grants'
import { formatMoment, formatShortDate } from '@/domain/rules/wording'
import type { Context } from '@/server/core/context'
import type { GrantRow } from '@/server/features/doors/service'
import type { FileAnswer } from '@/server/http/handlers'

const style = `body{margin:0 auto;max-width:22rem;padding:2rem 1rem;font:1rem/1.5 system-ui,sans-serif;color:#353949;background:#fff;text-align:center;overflow-wrap:anywhere}
h1{margin:0;font-size:1.5rem}p{margin:.5rem 0;color:#5f6673}code{font-size:1.75rem;font-weight:700;letter-spacing:.05em}`

const endings = { expired: 'has expired', used: 'has been used', revoked: 'is no longer valid' }

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)

const line = (text: string): string => `<p>${escapeHtml(text)}</p>`

const ending = (title: string): string =>
  `<h1>${title}</h1>${line('Ask your host for a new link.')}`

function validity({ building }: Context, grant: GrantRow): string[] {
  const { from, to, schedule } = grant
  if (!schedule)
    return [
      `From ${formatMoment(from, building)}`,
      `Until ${formatMoment(to, building)}, building time`
    ]
  const lastDay = lastDayOf(grant, building.timeZone)
  return [
    `${formatSchedule(schedule, building.locale)}, building time`,
    `Last day: ${formatShortDate(lastDay)} ${lastDay.slice(0, 4)}`
  ]
}

/** Names no host, unit or door, since a floor would tell where the host lives. */
async function describe(ctx: Context, grant: GrantRow): Promise<string> {
  const { code, schedule } = grant
  const noun = schedule ? 'Keycard' : 'Pass'
  const state = stateOf(grant, ctx.now)
  if (state !== 'active' && state !== 'early')
    return ending(`This ${noun.toLowerCase()} ${endings[state]}.`)
  return [
    `<h1>${noun} for ${escapeHtml(grant.holderName)}</h1>`,
    ...validity(ctx, grant).map(line),
    `<div role="img" aria-label="QR code">${await QRCode.toString(code, { type: 'svg' })}</div>`,
    `<code>${formatCode(code)}</code>`,
    line(`Scan or type this at the gate.${grant.singleEntry ? ' It lets you in once.' : ''}`)
  ].join('\n')
}

export async function visitorPage(ctx: Context, code: string): Promise<FileAnswer> {
  const [grant] = await ctx.db
    .select()
    .from(accessGrants)
    .where(eq(accessGrants.code, readCode(code)))
  return {
    status: grant ? 200 : 404,
    mediaType: 'text/html; charset=utf-8',
    content: `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Your pass for ${escapeHtml(ctx.building.name)}</title>
<style>${style}</style>
<main>
${line(ctx.building.name)}
${grant ? await describe(ctx, grant) : ending('This pass was not found.')}
</main>
</html>`
  }
}
