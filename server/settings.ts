import fs from 'node:fs'
import { parseEnv } from 'node:util'

import { z } from 'zod'

import { instantInput } from '@/domain/contracts/fields'

export const SETTINGS_FILE = 'concierge.env'

const port = z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535)
const webAddress = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'must be an address that starts with https:// or http://'
  })
  .refine((value) => !new URL(value).username, 'must not hold a user name or password')
const commaList = <Item extends z.ZodType<unknown, string>>(
  item: Item
): z.ZodType<z.output<Item>[], string> =>
  z
    .string()
    .transform((value) => value.split(',').map((each) => each.trim()))
    .pipe(z.array(item))
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8'
)

const logLevel = z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')

const common = z.object({
  PORT: port.default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: webAddress
    .refine(
      (value) => new URL(value).href === `${new URL(value).origin}/`,
      'must have no path, such as https://home.example.com'
    )
    .transform((value) => new URL(value).origin)
    .optional(),
  TRUST_PROXY: commaList(proxy).optional(),
  TURN_URLS: commaList(
    z
      .string()
      .regex(/^(turns?|stun):\S+$/, 'must list addresses that start with turn:, turns: or stun:')
  ).optional(),
  TURN_SECRET: z.string().optional()
})

const demoSchema = common.extend({
  DATA_DIR: z.string().default('.data'),
  LOG_LEVEL: logLevel.default('warn'),
  DEMO_NOW: instantInput.optional(),
  DEMO_SCRIPT: z.enum(['0', '1'], 'must be 0 or 1').optional(),
  TRANSIT_FEED: z.string().refine(fs.existsSync, 'names a file that does not exist').optional()
})

const buildingSchema = common.extend({
  // Not the demo's folder, so that trying the demo first never gets in the way.
  DATA_DIR: z.string().default('concierge-data'),
  LOG_LEVEL: logLevel.default('info'),
  SMTP_HOST: z
    .string()
    .regex(/^[\w.-]+$/, 'must be a host name alone, such as smtp.example.com')
    .optional(),
  SMTP_PORT: port.default(587),
  SMTP_SECURITY: z.enum(['starttls', 'tls', 'none'], 'must be starttls, tls or none').optional(),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_FROM: z
    .email({
      pattern: z.regexes.html5Email,
      error: 'must be an email address alone, such as desk@example.com'
    })
    .optional(),
  GATEWAY_URL: webAddress.optional(),
  GATEWAY_SECRET: z
    .string()
    .regex(
      /^whsec_[A-Za-z0-9+/]{32,86}={0,2}$/,
      'must be whsec_ and then 24 to 64 random bytes in base64'
    )
    .optional(),
  GATEWAY_HANDLES: commaList(
    z.enum(['sms', 'push', 'cards', 'doors'], 'must list some of sms, push, cards and doors')
  ).optional(),
  GATEWAY_PAYMENT_PAGE: webAddress.optional()
})

export type DemoSettings = z.infer<typeof demoSchema>
export type BuildingSettings = z.infer<typeof buildingSchema>
export type Settings = DemoSettings | BuildingSettings

type Name = keyof BuildingSettings

/** Each of these is set whole or not at all. */
const groups: Name[][] = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['SMTP_HOST', 'SMTP_FROM'],
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['GATEWAY_URL', 'GATEWAY_SECRET', 'GATEWAY_HANDLES']
]

function missingFrom(settings: Partial<BuildingSettings>): string[] {
  const missing = groups.flatMap((group) => {
    const given = group.find((name) => settings[name])
    return given
      ? group
          .filter((name) => !settings[name])
          .map((name) => `${name}: must be set when ${given} is`)
      : []
  })
  if (settings.GATEWAY_HANDLES?.includes('cards') && !settings.GATEWAY_PAYMENT_PAGE)
    missing.push('GATEWAY_PAYMENT_PAGE: must be set when GATEWAY_HANDLES lists cards')
  return missing
}

/** An empty variable counts as unset. */
const withoutEmpty = (variables: object): object =>
  Object.fromEntries(Object.entries(variables).filter(([, value]) => value))

function check<Checked extends Settings>(schema: z.ZodType<Checked>, variables: object): Checked {
  const parsed = schema.safeParse(withoutEmpty(variables))
  const problems = parsed.success
    ? missingFrom(parsed.data)
    : parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`)
  if (parsed.success && problems.length === 0) return parsed.data
  throw new Error([...new Set(problems)].join('\n'))
}

/** The demo reads no settings file, so it never reaches a real building's database or mail. */
export const readDemoSettings = (environment: NodeJS.ProcessEnv): DemoSettings =>
  check(demoSchema, environment)

/** The environment wins over the settings file. */
export function readBuildingSettings(
  environment: NodeJS.ProcessEnv,
  file = SETTINGS_FILE
): BuildingSettings {
  const saved = fs.existsSync(file) ? parseEnv(new TextDecoder().decode(fs.readFileSync(file))) : {}
  const unknown = Object.keys(saved).filter((name) => !(name in buildingSchema.shape))
  if (unknown.length > 0)
    throw new Error(unknown.map((name) => `${name}: is in ${file} but is not a setting`).join('\n'))
  const settings = check(buildingSchema, { ...saved, ...withoutEmpty(environment) })
  if (settings.DATA_DIR === ':memory:' && !settings.DATABASE_URL)
    throw new Error(
      'DATA_DIR: must be a folder, since :memory: keeps nothing and is only for the demo'
    )
  return settings
}
