import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'

import { DrizzleQueryError } from 'drizzle-orm'
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'

import { sqlState } from '@/db/database'
import { errorStatuses } from '@/domain/contracts/errors'
import type { ErrorBody } from '@/domain/contracts/errors'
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

const unreadable: Record<string, ErrorBody> = {
  HPE_HEADER_OVERFLOW: { code: 'headers_too_large', message: 'The headers are too large.' },
  ERR_HTTP_REQUEST_TIMEOUT: { code: 'too_slow', message: 'The request took too long to arrive.' }
}
const notHttp: ErrorBody = { code: 'invalid_input', message: 'That is not an HTTP request.' }

/** What Node's HTTP parser refuses never becomes a request, so it is answered on the socket. */
export function answerUnreadable(error: ConnectionError, socket: Socket): void {
  const refusal = unreadable[error.code] ?? notHttp
  const status = errorStatuses[refusal.code]
  const body = JSON.stringify(refusal)
  if (socket.writable)
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body
      ].join('\r\n')
    )
  socket.destroy()
}
