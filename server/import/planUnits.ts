import { randomUUID } from 'node:crypto'

import type { units } from '@/db/schema/building'

import type { Listing, Problem } from './listing'

export type UnitRow = typeof units.$inferSelect
export type ListedUnit = { unit: UnitRow; isNew: boolean; listings: Listing[] }

/** Groups the rows by unit, where "4b" is "4B", and settles each unit's floor. */
export function planUnits(
  listings: Listing[],
  existing: UnitRow[]
): { listed: ListedUnit[]; problems: Problem[] } {
  const known = new Map(existing.map((unit) => [unit.number.toLowerCase(), unit]))
  const groups = new Map<string, [Listing, ...Listing[]]>()
  for (const listing of listings) {
    const key = listing.unit.toLowerCase()
    if (!groups.get(key)?.push(listing)) groups.set(key, [listing])
  }

  const problems: Problem[] = []
  const listed = [...groups].map(([key, rows]): ListedUnit => {
    const unit = known.get(key)
    const stated = rows.find(({ floor }) => floor !== null) ?? rows[0]
    const clash = rows.find(({ floor }) => floor !== null && floor !== stated.floor)
    const retired = unit && !unit.active && rows.find(({ person }) => person)
    if (clash)
      problems.push({
        row: clash.row,
        cause: `Unit ${clash.unit} is on floor ${clash.floor} here, but row ${stated.row} has unit ${stated.unit} on floor ${stated.floor}.`
      })
    else if (!unit && stated.floor === null)
      problems.push({
        row: stated.row,
        cause: `Unit ${stated.unit} needs a number in a Floor column.`
      })
    else if (unit && stated.floor !== null && stated.floor !== unit.floor)
      problems.push({
        row: stated.row,
        cause: `Unit ${unit.number} is on floor ${unit.floor} in the app. Change it here or under Manage.`
      })
    if (retired)
      problems.push({
        row: retired.row,
        cause: `Unit ${unit.number} is retired. Bring it back under Manage, or remove the row.`
      })
    return {
      unit: unit ?? {
        id: randomUUID(),
        number: rows[0].unit,
        floor: stated.floor ?? 0,
        active: true
      },
      isNew: !unit,
      listings: rows
    }
  })
  return { listed, problems }
}
