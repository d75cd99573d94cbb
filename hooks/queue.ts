import type { QueueKind, Task } from '@/domain/contracts/queue'
import { request } from '@/lib/api/request'

import { readOnce, useList } from './queries'
import type { PagedRead } from './queries'

export const useQueue = (kind: QueueKind | undefined): PagedRead<Task> =>
  useList('GET /queue', { query: { kind } }, { refreshOn: ['queue.changed'] })

export const readAssignees = async (): Promise<{ id: string; name: string }[]> =>
  (await readOnce('GET /queue/assignees', {})).items

export const assignTask = ({ kind, id }: Task, assigneeId: string | null): Promise<unknown> =>
  request('POST /queue/:kind/:id/assign', { params: { kind, id }, body: { assigneeId } })

export const setTaskStatus = (
  { kind, id }: Task,
  status: string,
  reason?: string
): Promise<unknown> =>
  request('POST /queue/:kind/:id/status', { params: { kind, id }, body: { status, reason } })
