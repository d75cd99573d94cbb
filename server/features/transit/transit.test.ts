import { strToU8, zipSync } from 'fflate'
import { beforeEach, describe, expect, test } from 'vitest'

import { transitFeed } from '@/db/schema/transit'
import { formatTime } from '@/domain/rules/wording'
import { ny, START, useTestServer } from '@/server/testing'

import { ensureDemoTimetable, importTimetable } from './service'

const WEEK =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date'
const CALLS = 'trip_id,stop_sequence,stop_id,arrival_time,departure_time,pickup_type,stop_headsign'

// Asked from 10, 20: "here" is 111 m away, "near" 489 m, "far" 512 m and "east" 548 m.
const tinyFeed = {
  agency: ['agency_timezone', 'America/New_York'],
  calendar: [WEEK, 'all,1,1,1,1,1,1,1,20270101,20271231'],
  routes: ['route_id,route_short_name,route_long_name', 'r,7,Seventh'],
  stops: [
    'stop_id,stop_name,stop_lat,stop_lon,location_type',
    'here,Here,10.001,20',
    'near,Near,10.0044,20',
    'far,Far,10.0046,20',
    'east,East,10,20.005',
    'end,End,11,20',
    'hall,Hall,10,20,1'
  ],
  trips: ['trip_id,route_id,service_id,trip_headsign', 'a,r,all,Uptown', 'b,r,all'],
  stop_times: [CALLS, 'a,1,here,08:30:00,08:30:00', 'a,2,end,09:00:00,09:00:00']
}

const zipOf = (changes = {}, folder = '') =>
  zipSync(
    Object.fromEntries(
      Object.entries({ ...tinyFeed, ...changes })
        .filter(([, lines]) => lines)
        .map(([name, lines]) => [`${folder}${name}.txt`, strToU8(lines.join('\n'))])
    )
  )

const server = useTestServer()
const load = (changes?) => importTimetable(server.runtime.database, zipOf(changes))
const calls = (...lines) => ({ stop_times: [CALLS, ...lines] })
const leavingAt = (time) => calls(`a,1,here,${time},${time}`, 'a,2,end,99:00:00,99:00:00')

async function board(now = START, query = '?lat=10&lng=20') {
  server.clock.set(now)
  return (await server.as('new')).get(`/transit/departures${query}`)
}
const summary = async (now?) =>
  (await board(now)).items.map(
    ({ departure, stopId, tripId }) =>
      `${formatTime(departure, server.runtime.building).replace(/\s/, ' ')} ${stopId} ${tripId}`
  )

describe('times', () => {
  test('the next two hours include their start and not their end', async () => {
    await load()
    expect((await board(ny('01-06 08:30'))).items).toEqual([
      {
        departure: ny('01-06 08:30'),
        stopId: 'here',
        stopName: 'Here',
        tripId: 'a',
        route: '7',
        headsign: 'Uptown'
      }
    ])
    expect(await summary('2027-01-06T13:30:00.001Z')).toEqual([])
    expect(await summary(ny('01-06 06:30'))).toEqual([])
    expect(await summary(ny('01-06 06:31'))).toHaveLength(1)
  })

  test('they count from noon minus 12 hours when the clocks change', async () => {
    await load(leavingAt('8:30:00'))
    expect(await summary(ny('03-14 08:00'))).toEqual(['8:30 AM here a'])
    expect(await summary(ny('11-07 08:00'))).toEqual(['8:30 AM here a'])
    await load(leavingAt('0:30:00'))
    expect(await summary(ny('03-13 23:00'))).toEqual(['11:30 PM here a'])
  })

  test('they are in the agency’s zone, not the building’s', async () => {
    await load({ agency: ['agency_timezone', 'America/Chicago'] })
    expect(await summary()).toEqual(['9:30 AM here a'])
  })

  test.each([
    ['24:30:00', '01-07'],
    ['48:30:00', '01-08']
  ])('%s belongs to an earlier service day, even the last', async (time, day) => {
    await load({ ...leavingAt(time), calendar: [WEEK, 'all,1,1,1,1,1,1,1,20270106,20270106'] })
    expect(await board(ny(`${day} 00:10`))).toMatchObject({
      timetable: 'current',
      items: [{ departure: ny(`${day} 00:30`) }]
    })
    expect(await summary(ny('01-06 00:10'))).toEqual([])
  })

  test('a blank time is spread evenly by row and rounded down', async () => {
    await load(
      calls('a,1,far,08:00:00,08:10:00', 'a,2,east,,', 'a,90,here,,', 'a,91,end,08:10:10,08:20:00')
    )
    expect((await board()).items).toMatchObject([{ departure: '2027-01-06T13:10:06.000Z' }])
  })

  test('frequencies run from their start up to their end, at the first stop', async () => {
    await load({
      ...calls('a,1,far,0:00:00,0:01:00', 'a,2,here,0:05:00,0:06:00', 'a,3,end,1:00:00,1:00:00'),
      frequencies: ['trip_id,start_time,end_time,headway_secs', 'a,8:00:00,9:00:00,1800']
    })
    expect(await summary()).toEqual(['8:05 AM here a', '8:35 AM here a'])
  })

  test('only the next 20 are given', async () => {
    await load({
      frequencies: ['trip_id,start_time,end_time,headway_secs', 'a,7:00:00,11:00:00,60']
    })
    const lines = await summary()
    expect([lines.length, lines.at(-1)]).toEqual([20, '8:19 AM here a'])
  })
})

describe('days', () => {
  const runsOn = async (...days) => {
    const running = []
    for (const day of days) if ((await summary(ny(`${day} 08:00`))).length > 0) running.push(day)
    return running
  }

  test('weekdays apply up to and including the end date, with added and removed days', async () => {
    await load({
      calendar: [WEEK, 'all,1,1,1,1,1,0,0,20270105,20270111'],
      calendar_dates: ['service_id,date,exception_type', 'all,20270106,2', 'all,20270109,1']
    })
    expect(await runsOn('01-04', '01-05', '01-06', '01-09', '01-10', '01-11', '01-12')).toEqual([
      '01-05',
      '01-09',
      '01-11'
    ])
  })

  test('calendar_dates alone is enough, and outside its days the timetable says why it is empty', async () => {
    await load({
      calendar: null,
      calendar_dates: ['service_id,date,exception_type', 'all,20270107,1']
    })
    expect(await runsOn('01-06', '01-07', '01-08')).toEqual(['01-07'])
    expect((await board(ny('01-06 08:00'))).timetable).toBe('not_started')
    expect((await board(ny('01-07 20:00'))).timetable).toBe('current')
    expect((await board(ny('01-08 08:00'))).timetable).toBe('expired')
  })
})

describe('stops', () => {
  test('a trip shows once, at its nearest stop that can still be boarded', async () => {
    await load(
      calls(
        'a,1,near,8:10:00,8:10:00',
        'a,2,here,8:12:00,8:12:00',
        'a,3,near,8:20:00,8:20:00',
        'a,4,end,9:00:00,9:00:00'
      )
    )
    expect(await summary()).toEqual(['8:12 AM here a'])
    expect(await summary(ny('01-06 08:15'))).toEqual(['8:20 AM near a'])
  })

  test('a last stop, a set-down, a station and a stop beyond 500 m are not departures', async () => {
    await load(
      calls(
        'a,100,here,8:50:00,8:50:00',
        'a,9,near,8:10:00,8:10:00,1',
        'b,1,here,20:00:00,20:00:00',
        'a,10,hall,8:20:00,8:20:00',
        'a,20,far,8:30:00,8:30:00',
        'a,30,east,8:40:00,8:40:00'
      )
    )
    expect(await summary()).toEqual([])
  })

  test('departures at one time are ordered by stop, then trip', async () => {
    await load({
      ...calls(
        ...[
          ['c', 'here'],
          ['b', 'here'],
          ['a', 'near']
        ].flatMap(([trip, stop]) => [`${trip},1,${stop},,8:30:00`, `${trip},2,end,9:00:00`])
      ),
      trips: [...tinyFeed.trips, 'c,r,all']
    })
    expect(await summary()).toEqual(['8:30 AM here b', '8:30 AM here c', '8:30 AM near a'])
  })

  test('names fall back from the stop’s headsign to the last stop, and from the short name to the long', async () => {
    await load({
      ...calls(
        'a,1,here,,8:10:00,,Express',
        'a,2,end,9:00:00',
        'b,1,here,,8:20:00',
        'b,2,end,9:00:00'
      ),
      routes: [tinyFeed.routes[0], 'r," ",Seventh']
    })
    expect((await board()).items).toMatchObject([
      { route: 'Seventh', headsign: 'Express' },
      { headsign: 'End' }
    ])
  })
})

describe('importing', () => {
  beforeEach(() => load())

  test('reads a folder, a byte-order mark, CRLF and quotes, and reports progress', async () => {
    const trips = [
      '\uFEFF"trip_id",route_id,service_id,trip_headsign\r',
      'a,r,all,"Hill, ""top"""\r',
      '\r',
      ''
    ]
    const seen = []
    const imported = await importTimetable(
      server.runtime.database,
      zipOf({ trips }, 'feed/'),
      (each) => seen.push(each)
    )
    expect(imported).toEqual({
      stops: 5,
      trips: 1,
      departures: 1,
      firstDate: '2027-01-01',
      lastDate: '2027-12-31'
    })
    expect(seen.at(-1)).toEqual({ step: 'Saving departures', fraction: 1 })
    expect((await board()).items).toMatchObject([{ headsign: 'Hill, "top"' }])
  })

  test.each([
    [strToU8('not a zip'), 'not a zip file'],
    [zipOf({ stops: null }), 'The feed has no stops.txt.'],
    [zipOf({ calendar: null }), 'no day of service'],
    [zipOf({ agency: ['agency_timezone', 'Mars/Olympus'] }), '"Mars/Olympus" is not a time zone'],
    [
      zipOf({ calendar: [WEEK, 'all,1,1,1,1,1,1,1,20270230,20271231'] }),
      'calendar.txt, row 2: start_date "20270230" is not a date'
    ],
    [zipOf({ stops: [...tinyFeed.stops, 'here,Again,1,1'] }), 'stop_id "here" is not unique'],
    [
      zipOf({ stops: [...tinyFeed.stops, 'pole,Pole,91,1'] }),
      'stop_lat "91" is not a number from -90 to 90'
    ],
    [zipOf({ trips: [...tinyFeed.trips, 'c,r,all,"Open'] }), 'trips.txt is not valid CSV'],
    [zipOf(leavingAt('8.30')), 'stop_times.txt, row 2: arrival_time "8.30" is not a time'],
    [zipOf(leavingAt('')), 'trip "a" has no time at its first or its last stop'],
    [zipOf(calls('a,1,gone,8:00:00')), 'stop_id "gone" is not in stops.txt'],
    [zipOf(calls()), 'has no departure'],
    [
      zipOf({ frequencies: ['trip_id,start_time,end_time,headway_secs', 'a,7:00:00,8:00:00,0'] }),
      'headway_secs "0"'
    ]
  ])('bad feed %# is refused with its cause, and the timetable stays', async (zip, cause) => {
    await expect(importTimetable(server.runtime.database, zip)).rejects.toThrow(cause)
    expect(await summary()).toEqual(['8:30 AM here a'])
  })

  test('a failure while saving leaves the old timetable', async () => {
    const failing = importTimetable(
      server.runtime.database,
      zipOf(leavingAt('9:00:00')),
      ({ step }) => {
        if (step === 'Saving departures') throw new Error('Interrupted')
      }
    )
    await expect(failing).rejects.toThrow('Interrupted')
    expect(await summary()).toEqual(['8:30 AM here a'])
  })
})

test('without a position the demo’s feed serves the building, at night and years later', async () => {
  await server.db.delete(transitFeed)
  expect(await board(START, '')).toEqual({
    asOf: START,
    near: 'building',
    timetable: 'missing',
    items: []
  })
  await ensureDemoTimetable(server.runtime.database, undefined)
  for (const now of [START, ny('01-07 03:00'), '2090-06-01T12:00:00.000Z'])
    expect((await board(now, '?lat&lng')).items.length).toBeGreaterThan(5)
})

test('half a position or a bad one is refused, as is a pending user', async () => {
  const me = await server.as('new')
  for (const query of ['lat=1', 'lat=91&lng=0', 'lat=x&lng=0', 'lat=0&lng=Infinity'])
    expect((await me.send('GET', `/transit/departures?${query}`)).status).toBe(400)
  expect((await (await server.as('stranger')).send('GET', '/transit/departures')).status).toBe(403)
})
