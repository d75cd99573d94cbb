import fs from 'node:fs'
import path from 'node:path'

import { expect, test, vi } from 'vitest'

import { readBuildingSettings, readDemoSettings } from '@/server/settings'
import { scratchFolder } from '@/server/testing/commandLine'

import { runCommandLine } from '.'
import { describeBuilding, describeManager } from './initAnswers'

const gateway = {
  GATEWAY_URL: 'https://gateway.example.com',
  GATEWAY_SECRET: `whsec_${'A'.repeat(43)}=`,
  GATEWAY_HANDLES: 'sms, doors'
}
const read = (environment) => readBuildingSettings(environment, path.join(scratchFolder(), 'none'))

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://here' }],
  ['DATA_DIR', { DATA_DIR: ':memory:' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'home.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/home' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['SMTP_FROM', { SMTP_HOST: 'smtp.example.com' }],
  ['SMTP_PASSWORD', { SMTP_USER: 'desk' }],
  ['TURN_SECRET', { TURN_URLS: 'turn:turn.example.com' }],
  ['GATEWAY_SECRET', { ...gateway, GATEWAY_SECRET: '' }],
  ['GATEWAY_SECRET', { ...gateway, GATEWAY_SECRET: 'secret' }],
  ['GATEWAY_HANDLES', { ...gateway, GATEWAY_HANDLES: 'sms,fax' }],
  ['GATEWAY_PAYMENT_PAGE', { ...gateway, GATEWAY_HANDLES: 'cards' }]
])('a bad %s is named', (name, environment) => {
  expect(() => read(environment)).toThrow(new RegExp(`^${name}: `))
})

test('the environment wins over the settings file, where a misspelt name is refused', () => {
  const file = path.join(scratchFolder(), 'concierge.env')
  fs.writeFileSync(
    file,
    '\ufeffPORT=5000\r\n# The proxy\r\nHOST=0.0.0.0\r\nTRUST_PROXY=127.0.0.1, 10.0.0.0/8\r\nPUBLIC_URL="https://home.example.com/"\r\n'
  )
  expect(readBuildingSettings({ ...gateway, PORT: '6000', HOST: '' }, file)).toMatchObject({
    PORT: 6000,
    HOST: '0.0.0.0',
    TRUST_PROXY: ['127.0.0.1', '10.0.0.0/8'],
    PUBLIC_URL: 'https://home.example.com',
    GATEWAY_HANDLES: ['sms', 'doors']
  })
  fs.writeFileSync(file, 'SMPT_HOST=smtp.example.com')
  expect(() => readBuildingSettings({}, file)).toThrow(/^SMPT_HOST: /)
})

test('only the demo has a clock that can be set', () => {
  const DEMO_NOW = '2027-01-07T14:00:00.000Z'
  expect(readDemoSettings({ DEMO_NOW })).toMatchObject({ DEMO_NOW })
  expect(read({ DEMO_NOW })).not.toHaveProperty('DEMO_NOW')
})

test.each([
  ['name', ' '],
  ['country', 'UK'],
  ['time-zone', 'EST'],
  ['time-zone', 'America/Gotham'],
  ['currency', 'DOL'],
  ['locale', 'not a locale'],
  ['position', '40.7,'],
  ['position', '140,20'],
  ['desk-phone', '12'],
  ['manager', 'ada@']
])('init names a bad --%s', async (option, value) => {
  const options = {
    name: 'Elm',
    country: 'US',
    'time-zone': 'UTC',
    currency: 'USD',
    position: '0,0',
    'desk-phone': '2025550100',
    'manager-name': 'Ada',
    manager: 'ada@example.com'
  }
  const given = { ...options, [option]: value }
  await expect(
    describeBuilding(given).then((building) => describeManager(given, building))
  ).rejects.toThrow(`--${option}: `)
})

test('help describes a command, and stray words are refused', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {})
  const run = (...args: string[]) => runCommandLine(args, { webFolder: '' })
  await run('restore', '--help')
  expect(log).toHaveBeenCalledWith(expect.stringContaining('--replace'))
  await expect(run('start')).rejects.toThrow('There is no command "start"')
  await expect(run('serve', '--port', '80')).rejects.toThrow('There is no option --port.')
  await expect(run('init', '--name', 'Elm', 'Court')).rejects.toThrow('Put quotes around')
  log.mockRestore()
})
