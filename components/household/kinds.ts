import type { IconName } from '@/constants/icons'
import type { EntryKind } from '@/domain/contracts/household'
import { entryKinds } from '@/domain/contracts/vocabulary'

type KindWords = { tab: string; noun: string; icon: IconName; example?: string; whenEmpty: string }

export const kindWords: Record<EntryKind, KindWords> = {
  family: {
    tab: 'Family',
    noun: 'family member',
    icon: 'people-outline',
    whenEmpty: 'Family can be invited to book and order with their own accounts.'
  },
  kid: {
    tab: 'Kids',
    noun: 'kid',
    icon: 'happy-outline',
    whenEmpty: 'Kids who are old enough can be invited to use the app.'
  },
  pet: {
    tab: 'Pets',
    noun: 'pet',
    icon: 'paw-outline',
    whenEmpty: 'Add a pet to book pet services for it.'
  },
  vehicle: {
    tab: 'Vehicles',
    noun: 'vehicle',
    icon: 'car-outline',
    example: 'Blue Volvo',
    whenEmpty: 'Add a vehicle to call the valet or book a wash.'
  },
  staff: {
    tab: 'Staff',
    noun: 'staff member',
    icon: 'briefcase-outline',
    whenEmpty: 'A housekeeper or a dog-walker listed here can be given a keycard.'
  }
}

/** For a screen's parameter, which a link can set to anything. */
export const kindNamed = (name: string | undefined): EntryKind =>
  entryKinds.find((kind) => kind === name) ?? 'family'
