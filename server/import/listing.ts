import { onboardingInput } from '@/domain/contracts/auth'
import { parseContact } from '@/server/features/auth/service'
import type { Contact } from '@/server/ports/codeSender'

import { plain } from './columns'
import type { SheetRow } from './sheet'
import { DATE_CELL } from './workbook'

const FLOORS = { min: -20, max: 200 }
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)'
/** What a unit typed "3-1" or "3/1" has become by the time that it is saved as CSV. */
const writtenDate = new RegExp(
  [
    `^\\d{1,2}[- ]${MONTH}([- ]\\d+)?$`,
    `^${MONTH}-\\d+$`,
    '^\\d{1,2}[/.]\\d{1,2}[/.]20\\d\\d$',
    '^20\\d\\d[-/]\\d\\d[-/]\\d\\d$'
  ].join('|'),
  'i'
)

export type Problem = { row: number; cause: string }
export type Person = {
  name: string
  email: string | null
  phone: string | null
  /** Null where the row does not say. */
  role: 'resident' | 'tenant' | 'member' | null
  livesElsewhere: boolean | null
}
/** One row, understood. */
export type Listing = { row: number; unit: string; floor: number | null; person: Person | null }

const roleWords = {
  resident: /^(resident|(co|home)?owner|owneroccupier|leaseholder|landlord)s?$/,
  tenant: /^((co)?tenant|renter|lessee)s?$/,
  member: /^((household|family)?member|family|spouse|partner)$/
}

function floorOf(cell: string): number {
  if (/^(g|gf|ground|groundfloor)$/.test(plain(cell))) return 0
  const [, digits] =
    /^(?:floor |level )?([-+]?\d+)(?:[.,]00?|st|nd|rd|th)?(?: floor)?$/i.exec(
      cell.replace('−', '-')
    ) ?? []
  const floor = Number(digits)
  if (floor >= FLOORS.min && floor <= FLOORS.max) return floor
  throw new Error(`The floor "${cell}" is not a whole number from ${FLOORS.min} to ${FLOORS.max}.`)
}

function roleOf(cell: string): Person['role'] {
  const role = (['resident', 'tenant', 'member'] as const).find((each) =>
    roleWords[each].test(plain(cell))
  )
  if (role) return role
  throw new Error(`The role "${cell}" is not owner, tenant or member.`)
}

function yesOrNo(cell: string): boolean {
  if (/^(yes|y|true|1|x)$/i.test(cell)) return true
  if (/^(no|n|false|0)$/i.test(cell)) return false
  throw new Error(`"${cell}" under Lives elsewhere is not yes or no.`)
}

function contactOf(cell: string, channel: Contact['channel'], phoneCountry: string): string {
  const invalid = new Error(
    `"${cell}" is not one valid ${channel === 'email' ? 'email address' : 'phone number'}.`
  )
  // The phone parser would settle for the first of two numbers, or for 2.03E+09's digits.
  if (cell.length > 254 || (channel === 'phone' && !/^[+(\d][\d\s().\p{Pd}/+]*$/u.test(cell)))
    throw invalid
  try {
    const contact = parseContact(cell.replace(/^mailto:/i, ''), phoneCountry)
    if (contact.channel === channel) return contact.target
  } catch {
    throw invalid
  }
  throw invalid
}

/** The same limits as when people type these in the app. */
function typed(field: 'name' | 'unitNumber', cell: string): string {
  const label = field === 'name' ? 'name' : 'unit'
  if (!cell) throw new Error(`The ${label} is empty.`)
  if (cell === DATE_CELL || writtenDate.test(cell))
    throw new Error(`The ${label} has become a date. Format the column as text, and type it again.`)
  if (/^#[A-Z/0]+[!?]$|^#N\/A$/.test(cell))
    throw new Error(`The ${label} is the formula error ${cell}.`)
  if (cell.includes('\ufffd'))
    throw new Error(
      `The ${label} "${cell}" has unreadable letters. Save the file as CSV UTF-8 or as .xlsx.`
    )
  const { error } = onboardingInput.shape[field].safeParse(cell)
  if (error) throw new Error(`The ${label} is not usable. ${error.issues[0]?.message}`)
  return cell
}

/** Names every bad cell, so that one look at the preview is enough to mend the file. */
export function readListings(
  rows: SheetRow[],
  phoneCountry: string
): { listings: Listing[]; problems: Problem[]; notes: string[] } {
  const problems: Problem[] = []
  const notes: string[] = []
  const listings = rows.flatMap(({ row, cells, overflows }): Listing[] => {
    if (overflows) {
      problems.push({
        row,
        cause: 'It has more cells than the header. Put quotes around text that holds the separator.'
      })
      return []
    }
    const before = problems.length
    function read<Value>(cell: string, parse: (cell: string) => Value): Value | null {
      try {
        return parse(cell)
      } catch (error) {
        problems.push({ row, cause: (error as Error).message })
        return null
      }
    }
    const optional = <Value>(
      cell: string | undefined,
      parse: (cell: string) => Value
    ): Value | null =>
      !cell || /^(\p{Pd}+|n\/?a|none|null)$/iu.test(cell) ? null : read(cell, parse)

    const unit = read(cells.unit ?? '', (cell) => typed('unitNumber', cell)) ?? ''
    const floor = optional(cells.floor, floorOf)
    const email = optional(cells.email, (cell) => contactOf(cell, 'email', phoneCountry))
    const phone = optional(cells.phone, (cell) => contactOf(cell, 'phone', phoneCountry))
    const name = cells.name || [cells.firstName, cells.lastName].filter(Boolean).join(' ')
    const person =
      email || phone
        ? {
            name: read(name, (cell) => typed('name', cell)) ?? '',
            email,
            phone,
            role: optional(cells.role, roleOf),
            livesElsewhere: optional(cells.livesElsewhere, yesOrNo)
          }
        : null
    if (person?.livesElsewhere && (person.role ?? 'resident') !== 'resident')
      problems.push({ row, cause: 'Only an owner can live elsewhere.' })
    if (problems.length > before) return []
    if (name && !person)
      notes.push(`Row ${row}: ${name} has no email or phone, so only the unit is imported.`)
    return [{ row, unit, floor, person }]
  })
  return { listings, problems, notes }
}
