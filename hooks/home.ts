import type { DiaryItem, DiaryKind, Home, Recommendation } from '@/domain/contracts/home'
import { hasCode } from '@/lib/api/errors'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'

import { useRead } from './queries'
import type { Read } from './queries'

export const useHome = (): Read<Home> =>
  useRead('GET /home', {}, { refreshOn: ['diary.changed', 'notification.new', 'catalog.changed'] })

/** Falls back on Home's copy, so that whatever Home lists opens at once and offline. */
export function useDiaryItem<Kind extends DiaryKind>(
  kind: Kind,
  id: string
): Read<Extract<DiaryItem, { kind: Kind }>> {
  const own = useRead(
    'GET /diary/:kind/:id',
    { params: { kind, id } },
    { refreshOn: ['diary.changed'] }
  )
  const home = useHome()
  const listed = home.data?.items.find((item) => item.id === id)
  const { data, dataUpdatedAt } =
    listed && home.dataUpdatedAt > own.dataUpdatedAt
      ? { data: listed, dataUpdatedAt: home.dataUpdatedAt }
      : own
  const isGone = hasCode(own.error, 'not_found')
  return {
    data: isGone ? undefined : (data as Extract<DiaryItem, { kind: Kind }>),
    dataUpdatedAt,
    error: own.error,
    refetch: own.refetch
  }
}

export const acknowledgeChange = ({ kind, id }: DiaryItem): Promise<unknown> =>
  command(() => request('POST /diary/:kind/:id/acknowledge', { params: { kind, id } }))

export function dismissRecommendation({ refType, refId, title }: Recommendation): Promise<unknown> {
  const set = (dismissed: boolean): Promise<unknown> =>
    request('PUT /recommendations/:refType/:refId', {
      params: { refType, refId },
      body: { dismissed }
    })
  return command(
    () => set(true),
    () => ({ title: `${title} will not be suggested again`, undo: () => set(false) })
  )
}
