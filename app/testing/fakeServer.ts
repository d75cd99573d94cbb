import { AxiosError } from 'axios'

import { http } from '@/lib/api/http'

export const NOW = '2027-01-06T23:35:00.000Z'

export const building = {
  name: 'Alder House',
  timeZone: 'America/New_York',
  currency: 'USD',
  locale: 'en-US',
  phoneCountry: 'US',
  lat: 40.74,
  lng: -73.99,
  deskPhone: '+12025550100',
  isDemo: true
}

export const resident = {
  id: 'maya',
  authSubject: 'maya',
  role: 'resident',
  name: 'Maya Castellan',
  email: 'resident@example.com',
  phone: null,
  status: 'active',
  unitId: 'unit',
  unitNumber: '4B',
  requestedUnit: null,
  householdId: 'household',
  livesHere: true,
  dietaryTags: [],
  permissions: [],
  mutedTopics: [],
  inDirectory: true,
  createdAt: NOW
}

/** Throw this from an answer to refuse the request. */
export const refusal = (status, code, message = code) => ({ status, data: { code, message } })

/**
 * Answers the app's requests from `answers`, keyed like `'GET /home'` with the real path. An answer
 * is a value or a function of the request; a route with none behaves as an unreachable server.
 */
export function fakeServer(answers) {
  const requests = []
  const sockets = []
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      query: config.params,
      headers: config.headers
    }
    requests.push(request)
    if (!(route in answers)) throw new AxiosError('Network Error')
    try {
      const data = await (typeof answers[route] === 'function'
        ? answers[route](request)
        : answers[route])
      return { status: 200, data, headers: { 'x-server-time': NOW }, config }
    } catch (response) {
      throw new AxiosError('Refused', undefined, config, undefined, response)
    }
  }
  global.WebSocket = class {
    static OPEN = 1
    static CLOSED = 3
    readyState = 1
    constructor(url) {
      sockets.push(Object.assign(this, { url }))
    }
    send() {}
    close() {}
  }
  return {
    answers,
    requests,
    sockets,
    sent: (route) => requests.filter((each) => each.route === route),
    emit: (event) => sockets.at(-1).onmessage({ data: JSON.stringify(event) })
  }
}
