import { AccessibilityInfo } from 'react-native'

import Toast from 'react-native-toast-message'

export type ToastAction = { label: string; run: () => void }
export type ToastContent = {
  title: string
  detail?: string
  tone?: 'plain' | 'failure'
  action?: ToastAction
}

const PLAIN_MS = 4000
const WITH_ACTION_MS = 8000

export function toast(content: ToastContent): void {
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action || content.tone === 'failure' ? WITH_ACTION_MS : PLAIN_MS
  })
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.detail].filter(Boolean).join('. ')
  )
}
