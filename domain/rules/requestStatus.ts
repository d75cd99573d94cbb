export const requestStatuses = [
  'requested',
  'confirmed',
  'in_progress',
  'done',
  'cancelled'
] as const
export type RequestStatus = (typeof requestStatuses)[number]

/** The steps that staff may take next. Cancelling is apart, since it needs a reason. */
export const nextRequestStatuses: Record<RequestStatus, RequestStatus[]> = {
  requested: ['confirmed', 'in_progress', 'done'],
  confirmed: ['in_progress', 'done'],
  in_progress: ['done'],
  done: [],
  cancelled: []
}

export const isUnstarted = (status: RequestStatus): boolean =>
  status === 'requested' || status === 'confirmed'
