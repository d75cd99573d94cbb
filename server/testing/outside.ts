import { createHmac } from 'node:crypto'
import { EventEmitter, on, once } from 'node:events'
import http from 'node:http'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

/** A mail server on loopback for one test. `next()` gives the next mail that it accepted. */
export async function startMailServer(options = {}) {
  const arrivals = new EventEmitter()
  const mails = on(arrivals, 'mail')
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope, user }, done) {
      const content = await text(stream)
      done()
      arrivals.emit('mail', {
        user,
        content,
        to: envelope.rcptTo.map(({ address }) => address),
        code: /(\d{6}) is your code/.exec(content)?.[1]
      })
    },
    ...options
  })
  server.on('error', () => {})
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise((resolve) => server.close(resolve)))
  return {
    settings: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(server.server.address().port),
      SMTP_SECURITY: 'none',
      SMTP_FROM: 'desk@example.com'
    },
    next: async () => (await mails.next()).value[0]
  }
}

/** A gateway on loopback for one test. `answer` returns a JSON body, or writes to the response itself. */
export async function startGateway(answer) {
  const key = Buffer.alloc(32, 7)
  const calls = []
  const server = http.createServer(async (request, response) => {
    const body = await text(request)
    const {
      'webhook-id': id,
      'webhook-timestamp': timestamp,
      'webhook-signature': signature
    } = request.headers
    if (
      signature !==
      `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64')}`
    )
      return response.writeHead(401).end()
    const call = { id, ...JSON.parse(body) }
    calls.push(call)
    const result = await answer(call, response)
    if (result?.constructor === Object) response.end(JSON.stringify(result))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close().closeAllConnections())
  return {
    calls,
    url: `http://127.0.0.1:${server.address().port}/hook`,
    secret: `whsec_${key.toString('base64')}`
  }
}
