import { Linking, Share } from 'react-native'

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}

/** Opens a text message, ready to send. iOS reads the body after "&", and Android after "?". */
export const draftText: ((phone: string, message: string) => Promise<void>) | null = (
  phone,
  message
) => Linking.openURL(`sms:${phone}?&body=${encodeURIComponent(message)}`)
