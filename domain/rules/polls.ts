import { MINUTES_PER_DAY, minutesBetween } from './time'
import type { Instant } from './time'

export const MIN_OPTIONS = 2
export const MAX_OPTIONS = 10
const MAX_OPEN_DAYS = 365

/** Whose vote a person would cast. Staff have none. */
export type Standing = 'owner' | 'tenant' | 'staff'

export const ballots = ['open', 'voted', 'closed', 'owners_only', 'observer'] as const
/** Where a poll stands for one person. */
export type Ballot = (typeof ballots)[number]

export function ballotOf(
  poll: { closesAt: Instant; tenantsMayVote: boolean; unitHasVoted: boolean },
  standing: Standing,
  now: Instant
): Ballot {
  if (poll.closesAt <= now) return 'closed'
  if (standing === 'staff') return 'observer'
  if (standing === 'tenant' && !poll.tenantsMayVote) return 'owners_only'
  return poll.unitHasVoted ? 'voted' : 'open'
}

export const showsResults = (ballot: Ballot): boolean =>
  ballot !== 'open' && ballot !== 'owners_only'

export function closingProblem(closesAt: Instant, now: Instant): string | null {
  if (closesAt <= now) return 'That time has already passed.'
  return minutesBetween(now, closesAt) > MAX_OPEN_DAYS * MINUTES_PER_DAY
    ? `A poll stays open for at most ${MAX_OPEN_DAYS} days.`
    : null
}
