/** Every error code and its HTTP status. Clients match on these, so they never change. */
export const errorStatuses = {
  invalid_input: 400,
  wrong_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_pending: 403,
  account_disabled: 403,
  not_found: 404,
  too_slow: 408,
  conflict: 409,
  slot_taken: 409,
  seat_taken: 409,
  hold_expired: 409,
  sold_out: 409,
  already_voted: 409,
  too_large: 413,
  rule_broken: 422,
  diet_clash: 422,
  locked: 423,
  rate_limited: 429,
  headers_too_large: 431,
  internal: 500,
  no_answer: 502,
  not_connected: 503,
  unavailable: 503
} as const

export type ErrorCode = keyof typeof errorStatuses
/** `message` is fit to show; `field` names the input at fault, where there is one. */
export type ErrorBody = { code: ErrorCode; message: string; field?: string }
