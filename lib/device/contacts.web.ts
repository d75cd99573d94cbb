import type * as Phone from './contacts'

export const pickContact: typeof Phone.pickContact = null
