import { setStringAsync } from 'expo-clipboard'

import type * as Phone from './sharing'

/** Most desktop browsers have no share sheet. */
export const shareText: typeof Phone.shareText = async (text) => {
  if (!navigator.share) {
    await setStringAsync(text)
    return 'copied'
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is reported as an error.
    if (error.name !== 'AbortError') throw error
  })
  return 'shared'
}

/** Null on a computer, where the link would most often do nothing. */
export const draftText: typeof Phone.draftText = matchMedia('(pointer: coarse)').matches
  ? async (phone, message) => location.assign(`sms:${phone}?&body=${encodeURIComponent(message)}`)
  : null
