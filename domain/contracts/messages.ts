import { z } from 'zod'

import { done, id, listOf, pageQuery, text } from './fields'
import type { Contract } from './route'

const person = z.object({ id, name: z.string() })
export type Person = z.infer<typeof person>

const neighbour = person.extend({ unitNumber: z.string() })
export type Neighbour = z.infer<typeof neighbour>

export const messageContract = {
  'GET /directory': {
    summary: 'The neighbours who chose to be listed, by name',
    access: 'resident',
    query: pageQuery.extend({ search: text(100).optional() }),
    response: listOf(neighbour)
  },
  'GET /blocks': {
    summary: 'The people that the caller has blocked, by name',
    access: 'household',
    query: pageQuery,
    response: listOf(person)
  },
  'PUT /blocks/:userId': {
    summary: 'Block a person, or unblock them',
    access: 'household',
    body: z.object({ blocked: z.boolean() }),
    response: done
  }
} satisfies Contract
