import { randomUUID } from 'node:crypto'

import type { households, users } from '@/db/schema/people'
import { countOf } from '@/domain/rules/wording'

import type { Person, Problem } from './listing'
import type { ListedUnit } from './planUnits'

type UserRow = typeof users.$inferSelect
type Household = Pick<typeof households.$inferSelect, 'id' | 'unitId' | 'livesElsewhere'>
type Entry = Person & { row: number; user: UserRow | undefined }

/** The current households, and every account. */
type Occupancy = { households: Household[]; users: UserRow[] }
export type Arrival = Pick<Person, 'name' | 'email' | 'phone'> & {
  id: string
  hasAccount: boolean
  role: NonNullable<Person['role']>
  householdId: string
}
export type PeoplePlan = {
  households: Household[]
  arrivals: Arrival[]
  alreadyThere: number
  problems: Problem[]
  notes: string[]
}

/** Pairs each row with its account, if it has one. An email or a phone belongs to one person in one unit. */
function matcher(accounts: UserRow[], problems: Problem[]): (listed: ListedUnit) => Entry[] {
  const byContact = new Map(
    accounts.flatMap(
      (user) =>
        [
          [user.email, user],
          [user.phone, user]
        ] as const
    )
  )
  const seen = new Map<string, { row: number; whole: string }>()
  return ({ unit, listings }) =>
    listings.flatMap(({ row, person }) => {
      if (!person) return []
      const contacts = [person.email, person.phone].filter((each) => each !== null)
      const [user, other] = new Set(contacts.flatMap((each) => byContact.get(each) ?? []))
      const whole = JSON.stringify([unit.id, person])
      const keys = user ? [...contacts, user.id] : contacts
      const repeated = keys.find((key) => seen.has(key))
      const earlier = seen.get(repeated ?? '')
      if (earlier) {
        if (earlier.whole !== whole)
          problems.push({
            row,
            cause: `${repeated === user?.id ? 'This person' : repeated} is also on row ${earlier.row}. An email or phone signs in one person, in one unit.`
          })
        return []
      }
      for (const key of keys) seen.set(key, { row, whole })
      if (!other) return [{ ...person, row, user }]
      problems.push({ row, cause: `${contacts.join(' and ')} belong to two different accounts.` })
      return []
    })
}

/** Only adds: nobody is changed, moved or removed, and nobody joins strangers. */
export function planPeople(listedUnits: ListedUnit[], occupancy: Occupancy): PeoplePlan {
  const plan: PeoplePlan = {
    households: [],
    arrivals: [],
    alreadyThere: 0,
    problems: [],
    notes: []
  }
  const entriesOf = matcher(occupancy.users, plan.problems)
  let withoutRole = 0

  for (const listed of listedUnits) {
    const { unit } = listed
    const homes = occupancy.households.filter(({ unitId }) => unitId === unit.id)
    const peopleOf = ({ id }: Household): UserRow[] =>
      occupancy.users.filter(({ householdId }) => householdId === id)
    const entries = entriesOf(listed)
    const isLet = [...entries, ...homes.flatMap(peopleOf)].some(({ role }) => role === 'tenant')
    // An owner in the tenant's household would see the tenant's parcels and charges.
    const isElsewhere = ({ livesElsewhere, role }: Entry): boolean =>
      livesElsewhere ?? (isLet && role === 'resident')

    function obstacle(entry: Entry, home: Household | undefined): string | undefined {
      const { user, name, role } = entry
      if (user?.householdId)
        return `${name} is already in another household. Move them out of it first.`
      if (user && user.status !== 'pending')
        return `${name} has a staff account or a closed one. Use another email and phone.`
      if (!role && isLet) return `Unit ${unit.number} has a tenant, so give ${name} a role.`
      const present = home ? peopleOf(home) : []
      const housemates = entries.filter((other) => isElsewhere(other) === isElsewhere(entry))
      if (present[0] && !housemates.some((other) => other.user?.householdId === home?.id))
        return `Unit ${unit.number} already has the household of ${present[0].name}. List them too if ${name} lives with them, or move them out first.`
      if (role === 'member' && housemates.every((other) => other.role === 'member'))
        return `${name} is a member, so unit ${unit.number} needs an owner or tenant who lives there.`
    }

    for (const entry of entries) {
      const { row, user, name, email, phone, role } = entry
      const ownHome = homes.find(({ id }) => id === user?.householdId)
      if (ownHome) {
        plan.alreadyThere += 1
        if (
          (role && role !== user?.role) ||
          (entry.livesElsewhere ?? ownHome.livesElsewhere) !== ownHome.livesElsewhere
        )
          plan.notes.push(`Row ${row}: ${name} has another role in the app, and keeps it.`)
        continue
      }
      // An old spreadsheet must not let someone who has left back in.
      if (user?.status === 'pending' && user.name && !user.requestedUnit) {
        plan.notes.push(
          `Row ${row}: ${name} was moved out or turned down, and is left out. They can ask again in the app.`
        )
        continue
      }
      const livesElsewhere = isElsewhere(entry)
      let home = homes.find((each) => each.livesElsewhere === livesElsewhere)
      const cause = obstacle(entry, home)
      if (cause) {
        plan.problems.push({ row, cause })
        continue
      }
      if (!home) {
        home = { id: randomUUID(), unitId: unit.id, livesElsewhere }
        homes.push(home)
        plan.households.push(home)
      }
      if (livesElsewhere && entry.livesElsewhere === null)
        plan.notes.push(
          `Row ${row}: unit ${unit.number} has a tenant, so its owner ${name} is taken to live elsewhere.`
        )
      if (user?.requestedUnit && user.requestedUnit.toLowerCase() !== unit.number.toLowerCase())
        plan.notes.push(
          `Row ${row}: ${name} asked in the app for unit ${user.requestedUnit}, and is put in ${unit.number}.`
        )
      if (!role) withoutRole += 1
      plan.arrivals.push({
        id: user?.id ?? randomUUID(),
        hasAccount: Boolean(user),
        name,
        email,
        phone,
        role: role ?? 'resident',
        householdId: home.id
      })
    }
  }
  if (withoutRole > 0)
    plan.notes.push(
      `No role is given on ${countOf(withoutRole, 'row')}; these people become owners.`
    )
  return plan
}
