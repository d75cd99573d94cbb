/** Whether a resident or a tenant is left once this person has gone: members cannot stay alone. */
export const keepsAHead = (people: { id: string; role: string }[], leaverId: string): boolean =>
  people.some(({ id, role }) => id !== leaverId && role !== 'member')
