import { and, eq, ne } from 'drizzle-orm'

import { users } from '@/db/schema/people'
import type { User } from '@/domain/contracts/auth'
import type { ActorContext } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'
import { parseContact, sendCode, withCode } from '@/server/features/auth/service'
import { changeUser } from '@/server/features/people/service'

export function sendContactCode(ctx: ActorContext, typed: string, address: string): Promise<void> {
  const contact = parseContact(typed, ctx.building.phoneCountry, 'target')
  enforce(
    ctx.actor[contact.channel] === contact.target && 'Your account already has that one.',
    'target'
  )
  return sendCode(ctx, contact, address)
}

/** Only someone who has the code learns that another account uses the contact. */
export function changeContact(
  ctx: ActorContext,
  input: { target: string; code: string },
  address: string
): Promise<User> {
  const { channel, target } = parseContact(input.target, ctx.building.phoneCountry, 'target')
  return withCode(ctx, { target, code: input.code, address }, async (ctx) => {
    if (await ctx.db.$count(users, and(eq(users[channel], target), ne(users.id, ctx.actor.id))))
      throw new Refusal(
        'conflict',
        `Another account uses that ${channel}. Sign in with it and delete that account first.`
      )
    return changeUser(ctx, ctx.actor.id, { [channel]: target })
  })
}
