import type { Client, Scene } from './scene'

/** The records in the table are the resident's; the neighbour and the landlord have other households. */
export const callers = [
  'resident',
  'member',
  'neighbour',
  'landlord',
  'manager',
  'staff',
  'gate',
  'pending',
  'disabled',
  'signedOut'
] as const
export type Caller = (typeof callers)[number]

export const residents: Caller[] = ['resident', 'member', 'neighbour']
export const households: Caller[] = [...residents, 'landlord']
export const desk: Caller[] = ['manager', 'staff']
export const managers: Caller[] = ['manager']
export const residentsAndDesk = [...residents, ...desk]
export const active = [...households, ...desk]
export const accounts: Caller[] = [...active, 'pending']
export const anyone: Caller[] = [...callers]

export type Call = {
  params?: Record<string, unknown>
  query?: Record<string, unknown>
  body?: unknown
}

export type Entry = {
  may: Caller[]
  /** Those who may use the route, but not on this record. Everyone else is refused outright. */
  notFound?: Caller[]
  /** Makes what the route needs, and gives a valid call for `who`. */
  call?: (scene: Scene, who: Client) => Call | Promise<Call>
  /** It changes or ends the caller's account, so each call needs a new one. */
  spendsCaller?: true
  /** The status and code for any other active account, where it is not 403. */
  alreadyLinked?: string
  /** The status and code that a valid call gets, where the demo lacks an outside system. */
  demoRefusal?: string
}
export type Table = Record<string, Entry>

export const personal: Entry = { may: ['resident'], notFound: ['member', 'neighbour'] }
export const personalOrDesk: Entry = { ...personal, may: ['resident', ...desk] }
export const shared: Entry = { may: ['resident', 'member'], notFound: ['neighbour'] }

/** A call on the record that `make` gives. `body` may be a function of the scene. */
export const on =
  (make, body?): Entry['call'] =>
  async (scene, who) => ({
    params: await make(scene, who),
    body: typeof body === 'function' ? await body(scene, who) : body
  })

export const sending = (body): Entry['call'] => on(() => ({}), body)

export function addressOf(route: string, { params = {}, query = {} }: Call) {
  const [method, pattern] = route.split(' ')
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed())
  )
  const search = String(
    new URLSearchParams(
      Object.entries(query).flatMap(([name, value]) =>
        [value].flat().map((each) => [name, String(each)])
      )
    )
  )
  return { method, path: search ? `${path}?${search}` : path }
}
