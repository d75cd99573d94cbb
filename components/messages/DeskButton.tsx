export const DeskButton = (): null => null
