import { useRead } from './queries'

export const useUnreadMessages = (): number =>
  useRead('GET /messages/unread', {}, { refreshOn: ['message.new', 'queue.changed'] }).data
    ?.count ?? 0
