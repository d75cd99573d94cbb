import type * as Phone from './haptics'

// A browser's vibration is a buzz, not a tap.
export const haptics: typeof Phone.haptics = { select: () => {}, succeed: () => {}, fail: () => {} }
