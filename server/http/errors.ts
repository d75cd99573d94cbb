import { DrizzleQueryError } from 'drizzle-orm'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'

import { sqlState } from '@/db/database'
import { errorStatuses } from '@/domain/contracts/errors'
import { Refusal } from '@/server/core/refusal'

const DEADLOCK = '40P01'

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [first] = error.validation
    const field = first?.instancePath.slice(1).replaceAll('/', '.') || undefined
    const message = first?.message ?? 'The input is not valid.'
    // Our own messages are sentences; zod's stock ones need the field's name to make sense.
    return new Refusal(
      'invalid_input',
      message.endsWith('.') || !field ? message : `${field}: ${message}`,
      field
    )
  }
  if (sqlState(error) === DEADLOCK)
    return new Refusal('conflict', 'Someone changed this at the same moment. Try again.')
  if (error.statusCode === 413) return new Refusal('too_large', 'That is too large to send.')
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_input', error.message)
  return null
}

/** Drizzle puts a query's values in its message, and logs must hold none. */
export function loggableError(error: Error): {
  type: string
  message: string
  stack: string
  errors?: unknown[]
} {
  if (error instanceof AggregateError)
    return {
      type: error.name,
      message: error.message,
      stack: '',
      errors: error.errors.map(loggableError)
    }
  if (error instanceof DrizzleQueryError)
    return { type: 'QueryError', message: `${error.cause?.message} in: ${error.query}`, stack: '' }
  return { type: error.name, message: error.message, stack: error.stack ?? '' }
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = asRefusal(error)
  if (!refusal)
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'Request failed'
    )
  const { code, message, field } =
    refusal ?? new Refusal('internal', 'Something went wrong on our side. Try again.')
  void reply.code(errorStatuses[code]).send({ code, message, field })
}
