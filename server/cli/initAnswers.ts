import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js'
import type { CountryCode } from 'libphonenumber-js'
import { z } from 'zod'

import type { Building } from '@/domain/contracts/auth'
import { requiredText } from '@/domain/contracts/fields'
import { parseContact } from '@/server/features/auth/service'
import type { Contact } from '@/server/ports/codeSender'

import { ask, atTerminal } from './ask'
import type { Invocation } from './command'

export const questions = {
  name: "The building's name",
  country: 'Its country, as two letters such as US or GB',
  'time-zone': 'Its time zone, such as America/New_York',
  currency: 'Its currency, such as USD',
  locale: 'How times and prices are written, such as en-US',
  position: 'Its latitude and longitude, such as 40.7411,-73.9897',
  'desk-phone': "The front desk's phone number",
  'manager-name': "The first manager's name",
  manager: 'The email or phone with which the manager signs in'
}

export type Answers = { building: Building; manager: Contact & { name: string } }

const name = requiredText(100, 'Enter a name.')
const country = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isSupportedCountry, 'That is not a country code.')
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => Intl.supportedValuesOf('currency').includes(code),
    'That is not a currency code.'
  )
const degrees = (limit: number): z.ZodType<number, string> => {
  const message = 'Give the latitude, a comma and the longitude, such as 40.7411,-73.9897.'
  return z
    .string(message)
    .trim()
    .regex(/^[-+]?\d+(\.\d+)?$/, message)
    .transform(Number)
    .refine((value) => Math.abs(value) <= limit, message)
}
const position = z.tuple(
  [degrees(90), degrees(180)],
  'Give two numbers with one comma between them.'
)

function timeZoneOf(typed: string): string {
  // Intl also takes abbreviations such as EST, which never change for summer.
  if (!/\/|^UTC$/i.test(typed))
    throw new Error('Name a region and a city, such as America/New_York.')
  return new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone
}

function localeOf(typed: string): string {
  const [known] = Intl.DateTimeFormat.supportedLocalesOf(typed.replaceAll('_', '-'))
  if (!known) throw new Error('That is not a locale, such as en-US.')
  return known
}

function phoneOf(typed: string, phoneCountry: string): string {
  const phone = parsePhoneNumberFromString(typed, phoneCountry as CountryCode)
  if (!phone?.isValid()) throw new Error('That is not a valid phone number.')
  return phone.number
}

const messageOf = (error: unknown): string | undefined =>
  (error instanceof z.ZodError ? error.issues[0] : (error as Error))?.message

/** Takes each answer from its option, and at a terminal asks for the rest. */
export async function gatherAnswers(options: Invocation['options']): Promise<Answers> {
  const missing = Object.keys(questions).filter(
    (key) => key !== 'locale' && options[key] === undefined
  )
  if (!atTerminal && missing.length > 0)
    throw new Error(
      `Missing: ${missing.map((key) => `--${key}`).join(', ')}. Add --help to see what they are.`
    )

  async function answer<Value>(
    key: keyof typeof questions,
    parse: (typed: string) => Value,
    usual = ''
  ): Promise<Value> {
    const asks = options[key] === undefined && missing.length > 0
    for (;;) {
      const typed = asks
        ? await ask(`${questions[key]}${usual && ` [${usual}]`}:`)
        : String(options[key] ?? '')
      try {
        return parse(typed || usual)
      } catch (error) {
        if (!asks) throw new Error(`--${key}: ${messageOf(error)}`)
        console.log(`  ${messageOf(error)}`)
      }
    }
  }

  const buildingName = await answer('name', name.parse)
  const phoneCountry = await answer('country', country.parse)
  return {
    building: {
      name: buildingName,
      phoneCountry,
      timeZone: await answer('time-zone', timeZoneOf),
      currency: await answer('currency', currency.parse),
      locale: await answer('locale', localeOf, `en-${phoneCountry}`),
      ...(await answer('position', (typed) => {
        const [lat, lng] = position.parse(typed.split(','))
        return { lat, lng }
      })),
      deskPhone: await answer('desk-phone', (typed) => phoneOf(typed, phoneCountry)),
      isDemo: false
    },
    manager: {
      name: await answer('manager-name', name.parse),
      ...(await answer('manager', (typed) => parseContact(typed, phoneCountry)))
    }
  }
}
