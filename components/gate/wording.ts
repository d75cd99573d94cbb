import type { AccessOutcome } from '@/domain/contracts/doors'
import type { ScanRefusal } from '@/domain/rules/grants'

export const outcomeLabels: Record<AccessOutcome, string> = {
  opened: 'Opened',
  admitted: 'Admitted',
  not_allowed: 'Not allowed',
  refused: 'Would not open',
  no_answer: 'No answer',
  not_connected: 'Not connected',
  early: 'Too early',
  expired: 'Expired',
  revoked: 'Revoked',
  used: 'Already used',
  wrong_door: 'Wrong door',
  outside_hours: 'Outside hours',
  unknown: 'Unknown code'
}

export const refusalDetails: Record<ScanRefusal, string> = {
  early: 'This code is not valid yet.',
  expired: 'This code has run out. The host can renew it.',
  revoked: 'This code has been withdrawn.',
  used: 'This code was for one entry.',
  wrong_door: 'This code is for another door.',
  outside_hours: 'This keycard does not work at this time.',
  unknown: 'Check the code and try again.'
}
