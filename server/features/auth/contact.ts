import { parsePhoneNumberFromString } from 'libphonenumber-js'
import type { CountryCode } from 'libphonenumber-js'
import { z } from 'zod'

import type { Context } from '@/server/core/context'
import { enforce, Refusal } from '@/server/core/refusal'
import type { Contact } from '@/server/ports/codeSender'

/** An email without case, or a phone as E.164. `field` is the input that an error is shown beside. */
export function parseContact(typed: string, phoneCountry: string, field?: string): Contact {
  // First, since the phone parser would find a number in bob4155552671@example.com.
  if (typed.includes('@')) {
    const target = typed.trim().toLowerCase()
    if (!z.regexes.html5Email.test(target) || !/@.+\./.test(target))
      throw new Refusal('invalid_input', 'That is not a valid email address.', field)
    return { channel: 'email', target }
  }
  const phone = parsePhoneNumberFromString(typed, phoneCountry as CountryCode)
  if (!phone?.isValid())
    throw new Refusal('invalid_input', 'That is not a valid email or phone number.', field)
  return { channel: 'phone', target: phone.number }
}

/** The contact of someone who is to sign in later, refused if no code could reach them. */
export function reachableContact(ctx: Context, typed: string, field: string): Contact {
  const contact = parseContact(typed, ctx.building.phoneCountry, field)
  enforce(
    !ctx.ports.codeSender.channels.includes(contact.channel) &&
      `This building cannot send sign-in codes by ${contact.channel}.`,
    field
  )
  return contact
}
