export { DiaryItemScreen } from './DiaryItemScreen'
export { NotificationsScreen } from './NotificationsScreen'
