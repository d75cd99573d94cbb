import type { EntryKind } from '../contracts/household'
import type { Role } from '../contracts/vocabulary'

export const INVITATION_DAYS = 30

/** Residents and tenants answer for a household; members only belong to it. */
export const headsHousehold = (role: Role): boolean => role === 'resident' || role === 'tenant'

export const mayManageEntries = (role: Role, kind: EntryKind): boolean =>
  headsHousehold(role) || kind === 'pet' || kind === 'vehicle'

export const canBeMember = (kind: EntryKind): boolean => kind === 'family' || kind === 'kid'

/** The one detail that each kind keeps. */
export const detailOf: Partial<Record<EntryKind, 'species' | 'plate' | 'job'>> = {
  pet: 'species',
  vehicle: 'plate',
  staff: 'job'
}
