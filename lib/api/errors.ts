import type { AxiosError } from 'axios'

import type { ErrorBody, ErrorCode } from '@/domain/contracts/errors'

/** `offline` means that no answer came; every other code is the server's. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline',
    message: string,
    readonly status = 0,
    readonly field?: string
  ) {
    super(message)
  }
}

export const offlineError = (): ApiError =>
  new ApiError('offline', 'You are offline. Connect and try again.')

export function toApiError({ response }: AxiosError<Partial<ErrorBody>>): ApiError {
  if (!response)
    return new ApiError(
      'offline',
      'The building’s server did not answer. Check your connection and try again.'
    )
  // A proxy's error page has no code.
  const {
    code = 'unavailable',
    message = 'The server is not available. Try again shortly.',
    field
  } = response.data ?? {}
  return new ApiError(code, message, response.status, field)
}

export const hasCode = (error: unknown, code: ApiError['code']): boolean =>
  error instanceof ApiError && error.code === code

/** The server understood and said no, so sending it again would change nothing. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong.'
