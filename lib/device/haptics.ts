import * as Haptics from 'expo-haptics'

export const haptics = {
  select: (): void => void Haptics.selectionAsync(),
  succeed: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  fail: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
}
