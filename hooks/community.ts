import type {
  Poll,
  PollInput,
  Post,
  ReportedPost,
  ReportReason,
  ThreadInput,
  ThreadSummary,
  Update,
  UpdateInput,
  UpdateSummary
} from '@/domain/contracts/community'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'
import { enqueue } from '@/lib/outbox'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

const live = { refreshOn: ['community.changed' as const] }

export const useUpdates = (): PagedRead<UpdateSummary> => useList('GET /updates', {}, live)
export const useUpdate = (id: string): Read<Update> =>
  useRead('GET /updates/:id', { params: { id } }, live)
export const usePolls = (): PagedRead<Poll> => useList('GET /polls', {}, live)
export const usePoll = (id: string): Read<Poll> =>
  useRead('GET /polls/:id', { params: { id } }, live)
export const useThreads = (): PagedRead<ThreadSummary> => useList('GET /threads', {}, live)
export const useThread = (id: string): Read<Post> =>
  useRead('GET /threads/:id', { params: { id } }, live)
export const useReplies = (id: string): PagedRead<Post> =>
  useList('GET /threads/:id/replies', { params: { id } }, live)
export const useReportedPosts = (): PagedRead<ReportedPost> =>
  useList('GET /desk/reported-posts', {}, live)

export const publishUpdate = (body: UpdateInput): Promise<Update> =>
  request('POST /updates', { body })

export const withdrawUpdate = (id: string): Promise<unknown> =>
  command(
    () => request('DELETE /updates/:id', { params: { id } }),
    () => ({ title: 'Announcement withdrawn' })
  )

export const openPoll = (body: PollInput): Promise<Poll> => request('POST /polls', { body })

export const withdrawPoll = (id: string): Promise<unknown> =>
  command(
    () => request('DELETE /polls/:id', { params: { id } }),
    () => ({ title: 'Poll withdrawn' })
  )

export const castVote = (id: string, optionIndex: number): Promise<unknown> =>
  command(
    () => request('POST /polls/:id/votes', { params: { id }, body: { optionIndex } }),
    () => ({ title: 'Vote counted' })
  )

export const startThread = (body: ThreadInput): Promise<void> => enqueue('POST /threads', { body })

export const sendReply = (id: string, body: { body: string }): Promise<void> =>
  enqueue('POST /threads/:id/replies', { params: { id }, body })

export const reportPost = (id: string, reason: ReportReason): Promise<unknown> =>
  command(
    () => request('POST /posts/:id/report', { params: { id }, body: { reason } }),
    () => ({ title: 'Reported to the front desk' })
  )

export const removePost = (id: string): Promise<unknown> =>
  command(
    () => request('DELETE /posts/:id', { params: { id } }),
    () => ({ title: 'Post removed' })
  )

export const dismissReports = (id: string): Promise<unknown> =>
  command(
    () => request('DELETE /posts/:id/reports', { params: { id } }),
    () => ({ title: 'Report dismissed' })
  )
