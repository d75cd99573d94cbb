import { customType, uuid } from 'drizzle-orm/pg-core'

import { toInstant } from '@/domain/rules/time'
import type { Instant } from '@/domain/rules/time'

/** Never has a default: every time comes from the server's Clock. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toInstant
})

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value)
})

// The builder's type is left to inference, which is what carries the column's type to queries.
export const primaryId = () => uuid().primaryKey().defaultRandom()
