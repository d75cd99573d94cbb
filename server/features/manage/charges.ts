import { and, eq, gte, lt } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { charges, households, users } from '@/db/schema/people'
import type { ChargePeriod } from '@/domain/contracts/manage'
import { currencyDecimals } from '@/domain/rules/money'
import { dateIn, dayRange } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'
const HEADER = 'Date,Unit,Moved in,Moved out,Person,Description,Amount,Currency,Reference'

// Where a spreadsheet splits on semicolons, a formula can also begin inside a cell.
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@])/g

const textCell = (text: string): string =>
  `"${text.replace(FORMULA_START, "$1'").replaceAll('"', '""')}"`

export async function chargesCsv(ctx: Context, { from, to }: ChargePeriod): Promise<string> {
  const { timeZone, currency } = ctx.building
  const decimals = currencyDecimals(currency)
  const rows = await ctx.db
    .select({
      charge: charges,
      startedAt: households.startedAt,
      endedAt: households.endedAt,
      unit: units.number,
      person: users.name
    })
    .from(charges)
    .innerJoin(households, eq(households.id, charges.householdId))
    .innerJoin(units, eq(units.id, households.unitId))
    .leftJoin(users, eq(users.id, charges.userId))
    .where(
      and(
        gte(charges.createdAt, dayRange(from, timeZone).start),
        lt(charges.createdAt, dayRange(to, timeZone).end)
      )
    )
    .orderBy(charges.createdAt, charges.id)
  const lines = rows.map(({ charge, startedAt, endedAt, unit, person }) =>
    [
      dateIn(charge.createdAt, timeZone),
      textCell(unit),
      dateIn(startedAt, timeZone),
      endedAt ? dateIn(endedAt, timeZone) : '',
      textCell(person ?? ''),
      textCell(charge.description),
      (charge.amount / 10 ** decimals).toFixed(decimals),
      currency,
      charge.id
    ].join()
  )
  return BYTE_ORDER_MARK + [HEADER, ...lines, ''].join('\r\n')
}
