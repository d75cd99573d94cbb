import { useRead } from './queries'

export const useUnreadMessages = (): number =>
  useRead('GET /messages/unread', {}, { refreshOn: ['message.new', 'message.read'] }).data?.count ??
  0
