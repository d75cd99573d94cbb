import type { z } from 'zod'

/** Who may call a route; `server/http/access.ts` holds the test for each. */
export type Access =
  | 'public'
  | 'session'
  | 'account'
  | 'active'
  | 'household'
  | 'resident'
  | 'residentOrStaff'
  | 'staff'
  | 'manager'
  | 'gate'

export type Route = {
  summary: string
  access: Access
  /** Needed only where a path parameter is not a UUID. */
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** `'file'` is any answer that is not JSON. */
  response: z.ZodType | 'file'
  /** Answers 201. */
  creates?: true
  maxBodyBytes?: number
}

export type Contract = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>

type ParamNames<Key> = Key extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Key extends `${string}:${infer Name}`
    ? Name
    : never

export type PathParams<Key, R> = R extends { params: infer Schema }
  ? { params: z.output<Schema> }
  : [ParamNames<Key>] extends [never]
    ? unknown
    : { params: Record<ParamNames<Key>, string> }
