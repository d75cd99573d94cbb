import fs from 'node:fs'
import path from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { openDatabase } from '@/db/open'
import { amenities } from '@/db/schema/reservations'
import { addDays, dateIn, instantAt } from '@/domain/rules/time'
import { demoFeed } from '@/server/features/transit/demoFeed'
import { postgresUrl } from '@/server/testing'
import { httpClient } from '@/server/testing/client'
import { commandLine } from '@/server/testing/commandLine'
import { startMailServer } from '@/server/testing/outside'
import { scratchStorage } from '@/server/testing/storage'

const ZONE = 'Europe/London'
const INIT = [
  'init',
  '--name=Elm Court',
  '--country=gb',
  `--time-zone=${ZONE}`,
  '--currency=gbp',
  '--position=51.5072, -0.1276',
  '--desk-phone=020 7946 0000',
  '--manager-name=Ada Byrne',
  '--manager=Ada@Example.com'
]
const SLOW = 400_000

const succeeded = (words: string) => ({ status: 0, output: expect.stringContaining(words) })
const refused = (words: string) => ({ status: 1, output: expect.stringContaining(words) })

test(
  'a building goes from init to a booking, and a restore elsewhere gives the same Home',
  async () => {
    const { folder, write, run, listen } = commandLine()
    const mail = await startMailServer()
    write(
      'concierge.env',
      Object.entries(mail.settings)
        .map((pair) => pair.join('='))
        .join('\r\n')
    )
    write('units.csv', 'Unit,Floor,Name,Email\n4B,4,Maya Ortiz,maya@example.com\n4C,4,,\n')
    write('feed.zip', demoFeed())
    async function signIn(origin: string, email: string) {
      const anonymous = httpClient(origin, async () => undefined)
      await anonymous.post('/auth/request-code', { email })
      const { to, code } = await mail.next()
      expect(to).toEqual([email])
      const signedIn = await anonymous.post('/auth/verify', { target: email, code })
      return { ...signedIn, ...httpClient(origin, async () => signedIn.accessToken) }
    }

    expect(await run(INIT)).toEqual(succeeded('Elm Court is set up'))
    expect(await run(['import', 'units.csv'])).toEqual(succeeded('This was a preview'))
    expect(await run(['import', 'units.csv', '--yes'])).toEqual(succeeded('Units: 2 to add'))
    expect(await run(['import', 'feed.zip'])).toEqual(succeeded('Saving departures: 100%'))
    const database = await openDatabase({ dataDir: path.join(folder, 'concierge-data') })
    const [room] = await database.db
      .insert(amenities)
      .values({
        name: 'Library',
        type: 'room',
        icon: 'book',
        capacity: 6,
        openHour: 8,
        closeHour: 22,
        slotMin: 60
      })
      .returning()
    await database.close()

    const update = ['init', '--update', '--desk-phone=020 7946 0001', '--manager-name=Bo']
    expect(await run([...update, '--manager=maya@example.com'])).toEqual(
      refused('belongs to a resident')
    )
    expect(await run([...update, '--manager=bo@example.com'])).toEqual(succeeded('bo@example.com'))

    const first = await listen('serve')
    const manager = await signIn(first.origin, 'ada@example.com')
    expect(manager.user).toMatchObject({ role: 'staff', permissions: ['manage'] })
    expect(manager.building).toMatchObject({
      isDemo: false,
      locale: 'en-GB',
      deskPhone: '+442079460001',
      lng: -0.1276
    })
    expect((await manager.get('/units')).items.map(({ number }) => number)).toEqual(['4B', '4C'])
    expect((await signIn(first.origin, 'bo@example.com')).user.permissions).toEqual(['manage'])
    const maya = await signIn(first.origin, 'maya@example.com')
    expect(maya.user).toMatchObject({ status: 'active', unitNumber: '4B' })
    const at = (hour: number) =>
      instantAt(addDays(dateIn(new Date().toISOString(), ZONE), 2), hour * 60, ZONE)
    const booking = { amenityId: room.id, start: at(10), end: at(11), confirm: true }
    await maya.post('/reservations', booking)
    const { items } = await maya.get('/home')
    expect(items).toMatchObject([{ title: 'Library', status: 'confirmed', start: at(10) }])
    expect(await run(['backup', 'elm.backup'])).toEqual(
      refused('Another process is using the data')
    )
    const stopped = await first.stop()
    expect(stopped).toEqual(succeeded('"msg":"Stopping"'))
    expect(stopped.output).not.toContain('Sign-in code')

    expect(await run(['backup', 'elm.backup'])).toEqual(succeeded('Saved Elm Court'))
    expect(fs.statSync(path.join(folder, 'elm.backup')).mode & 0o077).toBe(0)
    // With PostgreSQL at hand, this is the move from the embedded database.
    const storage = await scratchStorage()
    onTestFinished(storage.remove)
    const elsewhere = { DATA_DIR: storage.dataDir, DATABASE_URL: storage.databaseUrl }
    expect(await run(['restore', 'elm.backup'], elsewhere)).toEqual(succeeded('Restored Elm Court'))
    const second = await listen('serve', elsewhere)
    const stillMaya = httpClient(second.origin, async () => maya.accessToken)
    expect((await stillMaya.get('/home')).items).toEqual(items)
    expect((await stillMaya.send('POST', '/reservations', booking)).status).toBe(409)
    expect((await signIn(second.origin, 'maya@example.com')).user).toEqual(maya.user)
    if (postgresUrl)
      expect(await run(['backup', 'live.backup'], elsewhere)).toEqual(succeeded('Saved Elm Court'))
    await second.stop()
  },
  SLOW
)

// It uses only the embedded database, so the run on PostgreSQL would repeat it.
test.skipIf(postgresUrl)(
  'the demo and a real building share a folder, and are never taken for each other',
  async () => {
    const { folder, run, listen } = commandLine()
    const seeded = await scratchStorage(process.env.TEST_TEMPLATE)
    fs.renameSync(seeded.dataDir, path.join(folder, '.data'))
    const { settings } = await startMailServer()
    const demo = await listen('demo')
    expect(await run(['serve'], settings)).toEqual(refused('Run "concierge init" first'))
    expect(await run(INIT)).toEqual(succeeded('is set up'))
    expect(await run(INIT)).toEqual(refused('There is already a building'))
    expect(await run(['serve'])).toEqual(refused('no way to send codes'))
    const { port } = new URL(demo.origin)
    expect(await run(['serve'], { ...settings, PORT: port })).toEqual(
      refused(`Port ${port} is taken`)
    )
    expect((await demo.stop()).status).toBe(0)
    expect(await run(['serve'], { ...settings, DATA_DIR: '.data' })).toEqual(
      refused('The demo building is in')
    )
    expect(await run(['demo'], { DATA_DIR: 'concierge-data' })).toEqual(
      refused('holds a real building')
    )
  },
  SLOW
)
