import type { Notification } from '@/domain/contracts/notifications'
import { request } from '@/lib/api/request'

import { useList } from './queries'
import type { PagedRead } from './queries'

export const useNotifications = (): PagedRead<Notification> =>
  useList('GET /notifications', {}, { refreshOn: ['notification.new'] })

export const markNotificationsRead = (): Promise<unknown> => request('POST /notifications/read')
