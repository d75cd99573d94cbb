import { z } from 'zod'

import { toInstant } from '../rules/time'

/** In lower case, as the database gives ids, so that `===` compares them. */
export const requiredId = (whenWrong: string): z.ZodUUID => z.uuid(whenWrong).toLowerCase()

export const id = requiredId('That is not a valid id.')

export const instant = z.string().meta({ format: 'date-time' })

const inEra = (value: string): boolean => value >= '1970' && value < '2200'
const eraMessage = 'Use a year from 1970 to 2199.'

/** Any ISO 8601 instant, brought to the one spelling that the rules compare. */
export const instantInput = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a real date and time, such as 2027-01-07T14:00:00Z.'
  })
  .refine(inEra, { error: eraMessage, abort: true })
  .overwrite(toInstant)

export const plainDate = z.iso
  .date({ error: 'Give a real date, such as 2027-01-07.', abort: true })
  .refine(inEra, eraMessage)

/** Typed text. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const text = (max: number): z.ZodString =>
  z
    .string('This must be text.')
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'This has a character that cannot be stored.')

export const requiredText = (max: number, whenEmpty: string): z.ZodString =>
  text(max).min(1, whenEmpty)

export const notes = text(2000)
export const reason = text(300)

export const done = z.object({ ok: z.literal(true) })

export const listOf = <Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().optional() })

/** `after` is the `next` of the page before. */
export const pageQuery = z.object({
  after: text(400).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50)
})
export type PageQuery = z.output<typeof pageQuery>
