// Lists that the app's first load needs, kept apart from the schemas so that it need not load zod.

export const roles = ['resident', 'tenant', 'member', 'staff', 'gate'] as const
export const userStatuses = ['pending', 'active', 'disabled'] as const
export const entryKinds = ['family', 'kid', 'pet', 'vehicle', 'staff'] as const
export const amenityTypes = ['dock', 'room', 'cinema', 'other'] as const
export const reservationStatuses = ['held', 'confirmed', 'cancelled'] as const
export const parcelStatuses = ['expected', 'at_desk', 'delivered', 'collected'] as const
export const parcelHandlings = ['none', 'hold', 'deliver', 'fridge'] as const
export const refTypes = ['amenity', 'service', 'dish', 'event'] as const

/** What a user can switch off, one by one. */
export const notificationTopics = [
  'bookings',
  'reminders',
  'parcels',
  'visitors',
  'valet',
  'orders',
  'invites',
  'messages',
  'community'
] as const
/** `account` notices always arrive. */
export type NotificationTopic = (typeof notificationTopics)[number] | 'account'

/** The pictures that an amenity or a service can have. */
export const catalogIcons = [
  'barbell',
  'bicycle',
  'book',
  'business',
  'car',
  'construct',
  'cube',
  'easel',
  'film',
  'flame',
  'game-controller',
  'leaf',
  'paw',
  'shirt',
  'sparkles',
  'tennisball',
  'water',
  'wine'
] as const

export type Role = (typeof roles)[number]
export type RefType = (typeof refTypes)[number]
export type ParcelHandling = (typeof parcelHandlings)[number]

export const handlingLabels: Record<ParcelHandling, string> = {
  none: 'No handling',
  hold: 'Hold',
  deliver: 'Deliver to door',
  fridge: 'Refrigerate'
}
