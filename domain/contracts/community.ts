import { z } from 'zod'

import { ballots, MAX_OPTIONS, MIN_OPTIONS } from '../rules/polls'

import { done, id, instant, instantInput, listOf, pageQuery, requiredText } from './fields'
import type { Contract } from './route'

export const updateTopics = ['notice', 'minutes', 'policy'] as const
export const reportReasons = ['abusive', 'spam', 'private_information', 'other'] as const
export type ReportReason = (typeof reportReasons)[number]

const postSummary = z.object({
  id,
  /** Empty for a reply. */
  title: z.string(),
  /** Null once the author's account is deleted. */
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  createdAt: instant
})

/** `body` is Markdown. */
const post = postSummary.extend({ body: z.string(), threadId: id.nullable() })
export type Post = z.infer<typeof post>

const updateSummary = postSummary.extend({ topic: z.enum(updateTopics) })
export type UpdateSummary = z.infer<typeof updateSummary>

const update = updateSummary.extend({ body: z.string() })
export type Update = z.infer<typeof update>

const threadSummary = postSummary.extend({ replyCount: z.int(), activeAt: instant })
export type ThreadSummary = z.infer<typeof threadSummary>

const reportedPost = post.extend({ reasons: z.array(z.enum(reportReasons)) })
export type ReportedPost = z.infer<typeof reportedPost>

const poll = z.object({
  id,
  question: z.string(),
  options: z.array(z.string()),
  closesAt: instant,
  tenantsMayVote: z.boolean(),
  ballot: z.enum(ballots),
  /** The votes for each option; null until the caller may see them. */
  counts: z.array(z.int()).nullable()
})
export type Poll = z.infer<typeof poll>

const title = requiredText(120, 'Enter a title.')

export const updateInput = z.object({
  topic: z.enum(updateTopics).default('notice'),
  title,
  body: requiredText(20_000, 'Write the announcement.')
})
export type UpdateInput = z.infer<typeof updateInput>

export const replyInput = z.object({ body: requiredText(4000, 'Write something first.') })
export const threadInput = replyInput.extend({ title })
export type ThreadInput = z.infer<typeof threadInput>

export const pollInput = z.object({
  question: requiredText(200, 'Enter the question.'),
  options: z
    .array(requiredText(100, 'Enter the option.'))
    .min(MIN_OPTIONS, `Give at least ${MIN_OPTIONS} options.`)
    .max(MAX_OPTIONS, `Give at most ${MAX_OPTIONS} options.`)
    .superRefine((options, check) => {
      const seen = options.map((option) => option.toLowerCase())
      const repeat = seen.findIndex((option, index) => seen.indexOf(option) < index)
      if (repeat >= 0)
        check.addIssue({ code: 'custom', path: [repeat], message: 'This option is there twice.' })
    }),
  closesAt: instantInput,
  tenantsMayVote: z.boolean()
})
export type PollInput = z.infer<typeof pollInput>

const optionMessage = 'Choose one of the options.'

export const communityContract = {
  'GET /updates': {
    summary: 'Notices, minutes and policies, latest first',
    access: 'active',
    query: pageQuery,
    response: listOf(updateSummary)
  },
  'GET /updates/:id': { summary: 'An update', access: 'active', response: update },
  'POST /updates': {
    summary: 'Publish an update and notify everyone',
    access: 'staff',
    creates: true,
    body: updateInput,
    response: update
  },
  'DELETE /updates/:id': { summary: 'Withdraw an update', access: 'staff', response: done },
  'GET /polls': {
    summary: 'Polls, the last to close first',
    access: 'active',
    query: pageQuery,
    response: listOf(poll)
  },
  'GET /polls/:id': { summary: 'A poll', access: 'active', response: poll },
  'POST /polls': {
    summary: 'Open a poll and notify everyone',
    access: 'staff',
    creates: true,
    body: pollInput,
    response: poll
  },
  'DELETE /polls/:id': { summary: 'Withdraw an open poll', access: 'staff', response: done },
  'POST /polls/:id/votes': {
    summary: "Cast the unit's one vote",
    access: 'household',
    creates: true,
    body: z.object({ optionIndex: z.int(optionMessage).min(0, optionMessage) }),
    response: poll
  },
  'GET /threads': {
    summary: 'Forum threads, the latest active first',
    access: 'residentOrStaff',
    query: pageQuery,
    response: listOf(threadSummary)
  },
  'GET /threads/:id': {
    summary: "A thread's first post",
    access: 'residentOrStaff',
    response: post
  },
  'POST /threads': {
    summary: 'Start a thread',
    access: 'residentOrStaff',
    creates: true,
    body: threadInput,
    response: post
  },
  'GET /threads/:id/replies': {
    summary: "A thread's replies, oldest first",
    access: 'residentOrStaff',
    query: pageQuery,
    response: listOf(post)
  },
  'POST /threads/:id/replies': {
    summary: 'Reply to a thread',
    access: 'residentOrStaff',
    creates: true,
    body: replyInput,
    response: post
  },
  'DELETE /posts/:id': {
    summary: "Remove one's own forum post, or as staff anyone's",
    access: 'residentOrStaff',
    response: done
  },
  'POST /posts/:id/report': {
    summary: 'Report a forum post to staff',
    access: 'resident',
    body: z.object({ reason: z.enum(reportReasons).default('other') }),
    response: done
  },
  'GET /desk/reported-posts': {
    summary: 'Reported posts, oldest first',
    access: 'staff',
    query: pageQuery,
    response: listOf(reportedPost)
  },
  'DELETE /posts/:id/reports': {
    summary: "Dismiss a post's reports",
    access: 'staff',
    response: done
  }
} satisfies Contract
