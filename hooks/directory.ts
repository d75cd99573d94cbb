import type { Neighbour, Person } from '@/domain/contracts/messages'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'
import { confirm } from '@/lib/dialog'

import { useList } from './queries'
import type { PagedRead } from './queries'

export const useDirectory = (search: string): PagedRead<Neighbour> =>
  useList('GET /directory', { query: { search } }, { keep: search === '', holdPrevious: true })

export const useBlocked = (): PagedRead<Person> => useList('GET /blocks', {})

const setBlocked = ({ id, name }: Person, blocked: boolean): Promise<unknown> =>
  command(
    () => request('PUT /blocks/:userId', { params: { userId: id }, body: { blocked } }),
    () => ({ title: `${name} is ${blocked ? 'blocked' : 'no longer blocked'}` })
  )

export const unblockPerson = (person: Person): Promise<unknown> => setBlocked(person, false)

/** Asks first. */
export async function blockPerson(person: Person): Promise<void> {
  const message =
    'They can no longer message, call or invite you, and you will not see their posts.'
  if (await confirm({ title: `Block ${person.name}?`, message, label: 'Block', danger: true }))
    await setBlocked(person, true)
}
