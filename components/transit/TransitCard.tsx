export const TransitCard = (): null => null
