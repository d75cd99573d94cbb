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
  locale: 'How times and prices are written, such as en-US (may be left empty)',
  position: 'Its latitude and longitude, such as 40.7411,-73.9897',
  'desk-phone': "The front desk's phone number",
  'manager-name': "The first manager's name",
  manager: 'The email or phone with which the manager signs in'
}

export type Manager = Contact & { name: string }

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

type Question = keyof typeof questions
type Options = Invocation['options']

/** The answers that describe the building, as the fields that each one fills. */
const buildingFields = {
  name: (typed) => ({ name: name.parse(typed) }),
  country: (typed) => ({ phoneCountry: country.parse(typed) }),
  'time-zone': (typed) => ({ timeZone: timeZoneOf(typed) }),
  currency: (typed) => ({ currency: currency.parse(typed) }),
  locale: (typed, { phoneCountry }) => ({ locale: localeOf(typed || `en-${phoneCountry}`) }),
  position(typed) {
    const [lat, lng] = position.parse(typed.split(','))
    return { lat, lng }
  },
  'desk-phone': (typed, { phoneCountry }) => ({ deskPhone: phoneOf(typed, phoneCountry) })
} satisfies Partial<Record<Question, (typed: string, soFar: Building) => Partial<Building>>>
const buildingQuestions = Object.keys(buildingFields) as (keyof typeof buildingFields)[]

/** Takes the option if it is given, and otherwise asks until the answer is good. */
async function answer<Value>(
  options: Options,
  key: Question,
  parse: (typed: string) => Value
): Promise<Value> {
  const asks = options[key] === undefined
  if (asks && !atTerminal)
    throw new Error(`--${key} is missing. Add --help to see all the options.`)
  for (;;) {
    const typed = asks ? await ask(`${questions[key]}:`) : String(options[key])
    try {
      return parse(typed)
    } catch (error) {
      if (!asks) throw new Error(`--${key}: ${messageOf(error)}`)
      console.log(`  ${messageOf(error)}`)
    }
  }
}

/** For a `present` building, only the options that are given count. */
export async function describeBuilding(options: Options, present?: Building): Promise<Building> {
  const building = { isDemo: false, ...present } as Building
  const given = present || atTerminal ? options : { locale: '', ...options }
  for (const key of buildingQuestions.filter((each) => !present || each in options))
    Object.assign(
      building,
      await answer<Partial<Building>>(given, key, (typed) => buildingFields[key](typed, building))
    )
  return building
}

export const describeManager = async (
  options: Options,
  { phoneCountry }: Building
): Promise<Manager> => ({
  name: await answer(options, 'manager-name', name.parse),
  ...(await answer(options, 'manager', (typed) => parseContact(typed, phoneCountry)))
})
