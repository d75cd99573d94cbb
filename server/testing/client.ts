import { on, once } from 'node:events'

import WebSocket from 'ws'

/** `get`, `post` and the rest give the body and fail on a refusal; `send` gives `{ status, body }`. */
export function httpClient(origin: string, token: () => Promise<string | undefined>) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const bearer = await token()
    const response = await fetch(origin + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...headers
      }
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text())
    }
  }
  const expectOk = (method: string) => async (path: string, body?: unknown) => {
    const answer = await send(method, path, body)
    if (answer.status >= 400)
      throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`)
    return answer.body
  }

  /** `next(type)` waits for the next event of that type; `seen` holds all so far. */
  async function socket() {
    const raw = new WebSocket(`${origin.replace('http', 'ws')}/ws?token=${await token()}`)
    const seen = []
    raw.on('message', (data) => seen.push(JSON.parse(data.toString())))
    const messages = on(raw, 'message')
    const closed = once(raw, 'close').then(([code]) => code)
    async function next(type: string) {
      for (;;) {
        const event = JSON.parse((await messages.next()).value[0].toString())
        if (event.type === type) return event
      }
    }
    await Promise.race([next('ready'), closed])
    return { raw, seen, next, closed }
  }

  return {
    send,
    socket,
    token,
    get: expectOk('GET'),
    post: expectOk('POST'),
    put: expectOk('PUT'),
    patch: expectOk('PATCH'),
    delete: expectOk('DELETE'),
    /** The item of a list route with this name, number or title. */
    find: async (path: string, name: string) =>
      (await expectOk('GET')(path)).items.find((item) =>
        [item.name, item.number, item.title].includes(name)
      )
  }
}
