import { createHmac, randomUUID } from 'node:crypto'

import { z } from 'zod'

import { toInstant } from '@/domain/rules/time'

import type { Clock } from './clock'

/** Under the app's own 10 seconds, so that the user hears our answer and not a time-out. */
const TIME_LIMIT_MS = 7000
const MAX_ANSWER_BYTES = 64 * 1024

const answers = {
  'sms.send': z.object({ status: z.literal('sent') }),
  'push.send': z.object({ status: z.literal('sent'), deadTokens: z.array(z.string()).default([]) }),
  'card.charge': z.object({ status: z.enum(['paid', 'failed']) }),
  'card.refund': z.object({ status: z.literal('refunded') }),
  'door.open': z.object({ status: z.enum(['opened', 'refused']) })
}
type Answers = { [Type in keyof typeof answers]: z.infer<(typeof answers)[Type]> }

/** One attempt. It rejects unless the answer is 2xx and of the documented shape. A retry passes the same `id`. */
export type Gateway = <Type extends keyof Answers>(
  type: Type,
  data: object,
  id?: string
) => Promise<Answers[Type]>

/** The Standard Webhooks signature. */
export function signature(secret: string, id: string, timestamp: number, body: string): string {
  const key = Buffer.from(secret.slice('whsec_'.length), 'base64')
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`
}

async function readAnswer(response: Response): Promise<string> {
  if (!response.ok) {
    await response.body?.cancel()
    throw new Error(`it answered ${response.status}`)
  }
  let answer = Buffer.alloc(0)
  for await (const chunk of response.body ?? []) {
    answer = Buffer.concat([answer, chunk])
    if (answer.length > MAX_ANSWER_BYTES) throw new Error('its answer is too long')
  }
  return answer.toString()
}

/** A parser's message would quote the answer, which may hold a token. */
const causeOf = (error: Error): string =>
  error instanceof SyntaxError || error instanceof z.ZodError
    ? 'its answer is not of the documented shape'
    : error.name === 'TimeoutError'
      ? 'it did not answer in time'
      : ((error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.message)

export function signedGateway({
  url,
  secret,
  clock,
  timeLimitMs = TIME_LIMIT_MS
}: {
  url: string
  secret: string
  clock: Clock
  timeLimitMs?: number
}): Gateway {
  return async (type, data, id = randomUUID()) => {
    const now = Date.parse(clock.now())
    const seconds = Math.floor(now / 1000)
    const body = JSON.stringify({
      type,
      timestamp: toInstant(now),
      expiresAt: toInstant(now + timeLimitMs),
      data
    })
    try {
      const response = await fetch(url, {
        method: 'POST',
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(timeLimitMs),
        headers: {
          'content-type': 'application/json',
          'webhook-id': id,
          'webhook-timestamp': String(seconds),
          'webhook-signature': signature(secret, id, seconds, body)
        }
      })
      return answers[type].parse(JSON.parse(await readAnswer(response))) as Answers[typeof type]
    } catch (error) {
      throw new Error(`The gateway failed ${type}: ${causeOf(error as Error)}.`)
    }
  }
}
