import type { ErrorCode } from '@/domain/contracts/errors'

/** An answer of "no", with a message fit to show. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string
  ) {
    super(message)
  }
}

/** Another household's record is refused in the same words as one that does not exist. */
export function found<Record>(record: Record | null | undefined, noun: string): Record {
  if (record === null || record === undefined)
    throw new Refusal('not_found', `That ${noun} was not found.`)
  return record
}

/** Takes the answer of a rule that returns its problem or null. */
export function enforce(problem: string | null | false, field?: string): void {
  if (problem) throw new Refusal('rule_broken', problem, field)
}
