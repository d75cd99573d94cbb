import type { CodeChannel } from '@/domain/contracts/auth'

const kinds = {
  email: { noun: 'email', icon: 'mail-outline', inputMode: 'email' },
  phone: { noun: 'phone', icon: 'call-outline', inputMode: 'tel' },
  either: { noun: 'email or phone', icon: 'mail-outline', inputMode: 'email' }
} as const

/** The word, icon and keypad of a field that takes this channel, or with none, either. */
export const contactField = (channel?: CodeChannel): (typeof kinds)[keyof typeof kinds] =>
  kinds[channel ?? 'either']
