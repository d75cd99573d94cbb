import type { Access } from '@/domain/contracts/route'
import type { Actor } from '@/server/core/context'
import { Refusal } from '@/server/core/refusal'

type SignedInAccess = Exclude<Access, 'public'>

const isStaff = (actor: Actor): boolean => actor.role === 'staff'

const allows: Record<SignedInAccess, (actor: Actor) => boolean> = {
  session: () => true,
  account: (actor) => actor.role !== 'gate',
  active: (actor) => actor.role !== 'gate',
  household: (actor) => actor.householdId !== null,
  resident: (actor) => actor.livesHere,
  residentOrStaff: (actor) => actor.livesHere || isStaff(actor),
  staff: isStaff,
  manager: (actor) => isStaff(actor) && actor.permissions.includes('manage'),
  gate: (actor) => isStaff(actor) || actor.role === 'gate'
}

const openToPending: SignedInAccess[] = ['session', 'account']

export function authorise(actor: Actor | undefined, access: SignedInAccess): Actor {
  if (!actor) throw new Refusal('unauthenticated', 'Sign in to continue.')
  if (actor.status === 'disabled')
    throw new Refusal('account_disabled', 'This account is closed. Ask the front desk.')
  if (actor.status === 'pending' && !openToPending.includes(access)) {
    throw new Refusal(
      'account_pending',
      'The front desk has not linked your account to a unit yet.'
    )
  }
  if (!allows[access](actor)) throw new Refusal('forbidden', 'Your account cannot do this.')
  return actor
}
