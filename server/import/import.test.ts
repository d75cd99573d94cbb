import fs from 'node:fs'

import { describe, expect, test } from 'vitest'

import { units } from '@/db/schema/building'
import { households, users } from '@/db/schema/people'
import { endHousehold } from '@/server/features/household/service'
import { START, useTestServer } from '@/server/testing'

import { readListings } from './listing'
import { importResidents } from './residents'
import { readSheet } from './sheet'

const HEADER = 'Unit,Floor,Name,Email,Phone,Role,Lives elsewhere\n'
const read = (content, name = 'list.csv') =>
  readListings(readSheet(name, Buffer.from(content)).rows, 'US')

describe('reading', () => {
  const expected = [
    {
      unit: '0402',
      floor: 4,
      person: {
        name: 'Zoë Ortiz & Co',
        email: 'zoe@example.com',
        phone: '+12025550150',
        role: 'tenant'
      }
    },
    { unit: 'G1', floor: 0, person: null }
  ]

  test.each([
    ['plain', `${HEADER}0402,4,Zoë Ortiz & Co,zoe@example.com,+12025550150,tenant,\nG1,0`],
    [
      'with a title, gaps and a total',
      'Residents, "2027"\r\n\r\nApt #;LEVEL;First name;Surname;E-Mail;Mobile;Type;Notes\r\n;;\r\n="0402";4th;Zoë;Ortiz\u00a0& Co; ZOE@Example.com ;(202) 555-0150;Renter;"a;\nb"\rG1;Ground;;;n/a;-\nTotal;2'
    ],
    [
      'as Unicode text',
      Buffer.from(
        '\ufeffUnit\tFloor\tName\tEmail\tPhone\tRole\r\n0402\t4.0\tZoë Ortiz & Co\tzoe@example.com\t2025550150\tTenant\r\nG1\t0\r\n',
        'utf16le'
      )
    ]
  ])('a list saved %s', (_name, content) => {
    expect(read(content)).toMatchObject({ listings: expected, problems: [] })
  })

  test('a workbook, as its cells are shown', () => {
    const { listings, problems } = read(
      fs.readFileSync(new URL('./fixtures/residents.xlsx', import.meta.url)),
      'LIST.XLSX'
    )
    expect(listings).toMatchObject(expected)
    expect(problems).toEqual([{ row: 7, cause: expect.stringContaining('has become a date') }])
  })

  test('a unit keeps its spelling, apart from full-width letters', () => {
    const { listings } = read('Unit,Floor\n3-1,3\n1-2-2001,20\n1½,1\n４Ｂ,４')
    expect(listings.map(({ unit }) => unit)).toEqual(['3-1', '1-2-2001', '1½', '4B'])
  })

  test.each([
    [',4,Al,al@example.com', 'The unit is empty'],
    ...['1-Mar', 'Mar-01', '1 Mar 2027', '3/1/2027', '01.03.2027', '2027-03-01'].map((unit) => [
      `${unit},3`,
      'has become a date'
    ]),
    ['1A,B1', 'The floor "B1"'],
    ['1A,1,,al@example.com', 'The name is empty'],
    ['1A,1,Al,al@example', 'not one valid email'],
    ['1A,1,Al,,2.02556E+09', 'not one valid phone'],
    ['1A,1,Al,,202 555 0150 / 202 555 0151', 'not one valid phone'],
    ['1A,1,Al,al@example.com,,staff', 'The role "staff"'],
    ['1A,1,Al,al@example.com,,tenant,yes', 'Only an owner'],
    ['1A,1,Ortiz,Al,al@example.com,,owner,no', 'more cells than the header'],
    ['1A,1,Zo\xeb,al@example.com', 'CSV UTF-8']
  ])('the row %s is named', (row, cause) => {
    expect(read(Buffer.from(`${HEADER}\n${row}`, 'latin1')).problems).toEqual([
      { row: 3, cause: expect.stringContaining(cause) }
    ])
  })

  test.each([
    ['a.csv', '1A,1,Al', 'No header row'],
    ['a.csv', HEADER, 'no rows'],
    ['a.csv', 'Unit,Phone,Mobile\n1A', '"Phone" and "Mobile"'],
    ['a.csv', `${HEADER}1A,1,"Al\n1B,1`, 'Row 2 cannot be read'],
    ['a.xlsx', 'PK\x03\x04 and then cut short', 'cannot be opened'],
    ['a.xlsx', `${HEADER}0402,4`, 'not a plain .xlsx file'],
    ['a.xls', '', 'Save the list as .xlsx']
  ])('an unusable %s says why', (name, content, cause) => {
    expect(() => read(content, name)).toThrow(cause)
  })
})

describe('importing', () => {
  const server = useTestServer()
  const run = (content: string, write = true) =>
    importResidents(
      server.runtime.database,
      { name: 'list.csv', bytes: Buffer.from(content) },
      { phoneCountry: 'US', now: START, write }
    )
  const everything = () =>
    Promise.all(
      [units, households, users].map((table) => server.db.select().from(table).orderBy(table.id))
    )
  const userOf = async (name: string) => (await server.as(name)).user

  test('300 rows: a conflict is named and nothing is written; once mended, a second run changes nothing', async () => {
    const rows = Array.from(
      { length: 298 },
      (_, index) => `0${402 + index};4;Person ${index};p${index}@example.com`
    )
    const list = (floor: number) =>
      `\ufeffUnit;Floor;Name;Email\r\n${[...rows, '14b ;14;Al;al@example.com', `14B;${floor};Bo;bo@example.com`].join('\r\n')}`
    const before = await everything()
    expect((await run(list(5))).problems).toEqual([
      { row: 301, cause: 'Unit 14B is on floor 5 here, but row 300 has unit 14b on floor 14.' }
    ])
    expect(await run(list(14), false)).toMatchObject({
      units: { added: 299 },
      people: { added: 300 },
      problems: []
    })
    expect(await everything()).toEqual(before)

    const together = await Promise.all([run(list(14)), run(list(14))])
    expect(together.map(({ people }) => people.added).sort()).toEqual([0, 300])
    expect(await userOf('p0')).toMatchObject({
      status: 'active',
      unitNumber: '0402',
      name: 'Person 0'
    })
    expect((await userOf('al')).householdId).toBe((await userOf('bo')).householdId)
    const after = await everything()
    expect(await run(list(14))).toMatchObject({
      units: { added: 0, alreadyThere: 299 },
      people: { added: 0, alreadyThere: 300 }
    })
    expect(await everything()).toEqual(after)
  })

  test("a let unit's owner gets a household of their own, and a waiting user is let in", async () => {
    const waiting = await server.as('tia')
    await waiting.post('/me/onboarding', { name: 'T', unitNumber: '20a', role: 'resident' })
    const { notes } = await run(
      `${HEADER}20A,20,Olu,olu@example.com,,owner\n20A,,Tia,tia@example.com,,tenant\n20A,,Mo,mo@example.com,,member`
    )
    expect(notes).toEqual([expect.stringContaining('Olu is taken to live elsewhere')])
    const { user } = await waiting.get('/me')
    expect(user).toMatchObject({
      status: 'active',
      role: 'tenant',
      livesHere: true,
      requestedUnit: null
    })
    expect(await userOf('olu')).toMatchObject({ unitNumber: '20A', livesHere: false })
    expect(await userOf('mo')).toMatchObject({ role: 'member', householdId: user.householdId })
  })

  test.each([
    ['21A,21,Maya,resident@example.com', 'already in another household'],
    ['21A,21,Maya,other@example.com,202 555 0141', 'already in another household'],
    ['21A,21,Elena,desk@example.com', 'staff account'],
    ['4b,4,Stranger,stranger@example.com', 'already has the household of'],
    ['4b,5', 'on floor 4 in the app'],
    ['21A', 'needs a number'],
    ['21A,21,Kit,kit@example.com,,member', 'needs an owner or tenant'],
    ['21A,21,Kit,kit@example.com\n21B,21,Kit,KIT@example.com', 'also on row 2'],
    ['7A,7,Priya,tenant@example.com,202 555 0141', 'two different accounts']
  ])('%s is refused', async (rows, cause) => {
    expect((await run(HEADER + rows)).problems).toMatchObject([
      { cause: expect.stringContaining(cause) }
    ])
  })

  test('a housemate can be added, and an old list does not undo a move-out', async () => {
    const list = `${HEADER}2C,2,Noah,new@example.com\n2C,2,Sam,sam@example.com`
    await run(list)
    const { householdId } = await userOf('new')
    expect(await userOf('sam')).toMatchObject({ householdId })
    await server.inTransaction((ctx) => endHousehold(ctx, householdId))
    expect(await run(list)).toMatchObject({
      people: { added: 0 },
      notes: [expect.stringContaining('moved out'), expect.stringContaining('moved out')]
    })
    expect(await userOf('sam')).toMatchObject({ status: 'pending', householdId: null })
  })
})
