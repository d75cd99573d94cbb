import { sql } from 'drizzle-orm'

import { units } from '@/db/schema/building'
import { charges, households, users } from '@/db/schema/people'
import { prepared, selectList } from '@/db/sql'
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

type Row = Pick<typeof charges.$inferSelect, 'id' | 'createdAt' | 'description' | 'amount'> &
  Pick<typeof households.$inferSelect, 'startedAt' | 'endedAt'> & {
    unit: string
    person: string | null
  }

const columns = selectList({
  id: charges.id,
  createdAt: charges.createdAt,
  description: charges.description,
  amount: charges.amount,
  startedAt: households.startedAt,
  endedAt: households.endedAt,
  unit: units.number,
  person: users.name
})
const chargesBetween = prepared<Row>(sql`select ${columns} from ${charges}
  join ${households} on ${households.id} = ${charges.householdId}
  join ${units} on ${units.id} = ${households.unitId}
  left join ${users} on ${users.id} = ${charges.userId}
  where ${charges.createdAt} >= ${sql.placeholder('start')} and ${charges.createdAt} < ${sql.placeholder('end')}
  order by ${charges.createdAt}, ${charges.id}`)

export async function chargesCsv(ctx: Context, { from, to }: ChargePeriod): Promise<string> {
  const { timeZone, currency } = ctx.building
  const decimals = currencyDecimals(currency)
  const rows = await chargesBetween(ctx.db, {
    start: dayRange(from, timeZone).start,
    end: dayRange(to, timeZone).end
  })
  const lines = rows.map((row) =>
    [
      dateIn(row.createdAt, timeZone),
      textCell(row.unit),
      dateIn(row.startedAt, timeZone),
      row.endedAt ? dateIn(row.endedAt, timeZone) : '',
      textCell(row.person ?? ''),
      textCell(row.description),
      (row.amount / 10 ** decimals).toFixed(decimals),
      currency,
      row.id
    ].join()
  )
  return BYTE_ORDER_MARK + [HEADER, ...lines, ''].join('\r\n')
}
