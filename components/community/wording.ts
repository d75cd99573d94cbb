import type { Poll, Post } from '@/domain/contracts/community'
import { joinParts } from '@/domain/rules/wording'
import { momentLabel, pastLabel } from '@/utils/when'
import type { Viewpoint } from '@/utils/when'

export const authorOf = ({ authorName }: Pick<Post, 'authorName'>): string =>
  authorName || 'Deleted account'

export const byline = (post: Pick<Post, 'authorName' | 'createdAt'>, view: Viewpoint): string =>
  joinParts(authorOf(post), pastLabel(post.createdAt, view))

export const pollTerms = ({ ballot, closesAt, tenantsMayVote }: Poll, view: Viewpoint): string =>
  joinParts(
    `${ballot === 'closed' ? 'Closed' : 'Closes'} ${momentLabel(closesAt, view)}`,
    !tenantsMayVote && 'Owners only'
  )
