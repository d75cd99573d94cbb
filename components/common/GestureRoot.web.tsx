import type * as Phone from './GestureRoot'

// Browsers scroll and swipe by themselves, which keeps the gesture libraries out of the first load.
export const GestureRoot: typeof Phone.GestureRoot = ({ children }) => <>{children}</>
