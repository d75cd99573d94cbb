import { addDays, dateIn, instantAt } from '@/domain/rules/time'

import { httpClient } from '../client'
import { START } from '../clock'

import type { Caller } from './entry'

export type Client = ReturnType<typeof httpClient> & { user?: Record<string, string> }
export type Scene = Awaited<ReturnType<typeof setScene>>
type Server = { origin: string; requestCode: (email: string) => Promise<string> }

const ZONE = 'America/New_York'
const FIRST_EMPTY_DAY = 30
const HOURS_A_DAY = 8

export const day = (ahead: number) => addDays(dateIn(START, ZONE), ahead)
export const at = (ahead: number, hour: number) => instantAt(day(ahead), hour * 60, ZONE)

/** The people and things that the table's calls share, all reached through the API. */
export async function setScene(
  { origin, requestCode }: Server,
  names = { resident: 'resident', room: 'Meeting room', service: 'Laundry pickup' }
) {
  let serial = 0
  let hoursTaken = 0
  const unique = (prefix: string) => `${prefix}${++serial}`
  const newEmail = () => `${unique('person')}@example.com`
  const signedOut: Client = httpClient(origin, async () => undefined)
  const holding = (session) => ({
    ...httpClient(origin, async () => session.accessToken),
    ...session
  })
  const signIn = async (target = newEmail()) =>
    holding(await signedOut.post('/auth/verify', { target, code: await requestCode(target) }))

  const manager = await signIn('desk@example.com')
  const resident = await signIn(`${names.resident}@example.com`)
  const neighbour = await signIn('tenant@example.com')
  const door = await resident.find('/access-points', 'Lobby')
  const newUnit = () => manager.post('/units', { number: unique('U'), floor: 3 })

  async function applicant() {
    const person = await signIn()
    await person.post('/me/onboarding', { name: 'Ada Quill', unitNumber: '3B', role: 'resident' })
    return person
  }

  async function moveIn(livesElsewhere = false, unitId?: string) {
    const person = await applicant()
    const approval = { role: 'resident', livesElsewhere, unitId: unitId ?? (await newUnit()).id }
    return {
      ...person,
      user: await manager.post(`/pending-users/${person.user.id}/approve`, approval)
    }
  }

  async function invite(host: Client, person: Client) {
    const entry = await host.post('/household/entries', { kind: 'family', name: 'Ben Quill' })
    await host.put(`/household/entries/${entry.id}/invitation`, { target: person.user.email })
    return entry
  }

  async function addMember(host: Client) {
    const person = await signIn()
    const entry = await invite(host, person)
    const [invitation] = (await person.get('/me/invitations')).items
    return { ...person, entry, user: await person.post(`/me/invitations/${invitation.id}/accept`) }
  }

  async function hire(canManage = false) {
    const contact = newEmail()
    await manager.post('/staff', { name: 'Cy Porter', contact, canManage })
    return signIn(contact)
  }

  const recruit: Record<Caller, () => Promise<Client>> = {
    resident: () => moveIn(),
    member: async () => addMember(await moveIn()),
    neighbour: () => moveIn(),
    landlord: () => moveIn(true),
    manager: () => hire(true),
    staff: () => hire(),
    gate: async () =>
      holding(await manager.post('/gate/pair', { name: unique('Gate '), accessPointId: door.id })),
    pending: applicant,
    // No route disables an account and leaves it a session, so the test does that itself.
    disabled: () => moveIn(),
    signedOut: async () => signedOut
  }

  const cast: Record<Caller, Client> = {
    resident,
    neighbour,
    manager,
    signedOut,
    member: await addMember(resident),
    landlord: await moveIn(true, resident.user.unitId),
    staff: await recruit.staff(),
    gate: await recruit.gate(),
    pending: await recruit.pending(),
    disabled: await recruit.disabled()
  }

  const venue = await resident.find('/venues', 'Lobby Café')
  return {
    ...cast,
    recruit,
    unique,
    newEmail,
    newUnit,
    signIn,
    requestCode,
    invite,
    addMember,
    door,
    venue,
    dish: (await resident.get(`/venues/${venue.id}`)).dishes.find(
      ({ available, contains }) => available && contains.length === 0
    ),
    room: await resident.find('/amenities', names.room),
    service: await resident.find('/services', names.service),
    /** An hour that nothing has been booked in. */
    freeHour() {
      const ahead = FIRST_EMPTY_DAY + Math.floor(hoursTaken / HOURS_A_DAY)
      const hour = 9 + (hoursTaken++ % HOURS_A_DAY)
      return { start: at(ahead, hour), end: at(ahead, hour + 1) }
    }
  }
}
