import type { IconName } from '@/constants/icons'
import type { AccessPoint } from '@/domain/contracts/doors'
import type { GrantState } from '@/domain/rules/grants'
import { sentenceCase } from '@/domain/rules/wording'

export const NOT_CONNECTED = 'Doors are not connected to the app in this building.'
export const NO_DOORS = 'The building has not set up any doors for you yet. Ask the front desk.'

export const iconOf = ({ kind }: AccessPoint): IconName =>
  kind === 'door' ? 'key-outline' : 'swap-vertical-outline'

export const isLive = (state: GrantState): boolean => state === 'active' || state === 'early'

/** Says why a pass or a keycard no longer works. */
export const endedTag = (state: GrantState): string | undefined =>
  isLive(state) ? undefined : sentenceCase(state)
