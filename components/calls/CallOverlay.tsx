export const CallOverlay = (): null => null
