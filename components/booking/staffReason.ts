import { z } from 'zod'

import { reason } from '@/domain/contracts/fields'

/** What staff must say when they move or cancel something. */
export const staffReason = z.object({ reason: reason.min(1, 'Give the resident a reason.') })
