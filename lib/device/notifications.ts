import { Platform } from 'react-native'

import * as Notifications from 'expo-notifications'

import type { Device } from '@/domain/contracts/notifications'

type Notice = { title: string; body: string; link: string }

const CHANNEL = 'default'

Notifications.setNotificationHandler({
  // While the app is open, the socket has already brought what a push repeats.
  handleNotification: async ({ request: { trigger } }) => {
    const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push'
    return {
      shouldShowBanner: !isPush,
      shouldShowList: !isPush,
      shouldPlaySound: false,
      shouldSetBadge: false
    }
  }
})

export const deviceNotifications = {
  /** Asks for permission. Null if it is refused, or where there is no push service, as in Expo Go. */
  async enrol(): Promise<Device | null> {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Building',
      importance: Notifications.AndroidImportance.HIGH
    })
    if (!(await Notifications.requestPermissionsAsync()).granted) return null
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null)
    return (
      token && { deviceToken: token.data as string, platform: Platform.OS as Device['platform'] }
    )
  },

  /** False if the device will not show it. */
  async show({ title, body, link }: Notice): Promise<boolean> {
    if (!(await Notifications.getPermissionsAsync()).granted) return false
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { link } },
      trigger: { channelId: CHANNEL }
    })
    return true
  },

  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(open: (link: string) => void): () => void {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link
      if (typeof link !== 'string') return
      Notifications.clearLastNotificationResponse()
      open(link)
    }
    follow(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(follow)
    return () => subscription.remove()
  },

  clear: (): Promise<void> => Notifications.dismissAllNotificationsAsync()
}
