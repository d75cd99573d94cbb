const headings = {
  unit: /^(unit|apartment|apt|flat|suite|aptunit|unitapt)(number|no|nr|num|name)?$/,
  floor: /^(floor|level|storey|story)(number|no)?$/,
  name: /^(full|resident|residents|occupant|contact)?(full)?name$|^(resident|occupant)$/,
  firstName: /^(first|given|fore)name$/,
  lastName: /^(last|family|sur)name$/,
  email: /^(resident|contact|primary)?e?mail(address)?$/,
  phone:
    /^(resident|contact|primary|mobile|cell)?(phone|telephone|tel|mobile|cell)(number|no)?$|^contact(number|no)$/,
  role: /^(role|(resident|occupant|occupancy)?type|occupancy|tenure|owner(or)?tenant|resident(or)?tenant)$/,
  livesElsewhere: /^(owner)?(liveselsewhere|absentee(owner)?|nonresident|offsite)$/
}

export type Column = keyof typeof headings

/** Case, spaces and punctuation do not count: "E-mail" is "email". */
export const plain = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

export const columnOf = (heading: string): Column | undefined =>
  (Object.keys(headings) as Column[]).find((column) => headings[column].test(plain(heading)))

/** Two known headings, so that a title such as "Apartment" is not taken for the header. */
export function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf).filter(Boolean)
  return columns.includes('unit') && columns.length > 1
}
