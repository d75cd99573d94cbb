import type { transitStops } from '@/db/schema/transit'

import { eachRow } from './feedFiles'
import type { FeedRow, FeedSource } from './feedFiles'
import { IntegerRows } from './integerRows'

export const MAX_STOP_TIMES = 50_000_000
export const MAX_RUNS = 4_000_000
/** Stands for a blank time, and for the headsign of a call at which nobody can board. */
export const NONE = -1

export type Stop = typeof transitStops.$inferSelect & { isBoardable: boolean }
export type Trip = {
  id: string
  serviceId: string
  route: string
  headsign: string
  /** `stop` and `headsign` are places in the network's lists. */
  calls: IntegerRows<
    [sequence: number, stop: number, arrival: number, departure: number, headsign: number]
  >
  intervals: { start: number; end: number; headway: number }[]
}
export type Network = { stops: Stop[]; trips: Trip[]; headsigns: string[] }

async function readStops(source: FeedSource): Promise<Map<string, Stop>> {
  const stops = new Map<string, Stop>()
  await eachRow(source, 'stops.txt', 'required', (row) => {
    const id = row.newId('stop_id', stops)
    const isBoardable = ['', '0'].includes(row.text('location_type'))
    // Stations, entrances and the like need no position.
    const position = isBoardable
      ? { lat: row.decimal('stop_lat', -90, 90), lng: row.decimal('stop_lon', -180, 180) }
      : { lat: 0, lng: 0 }
    stops.set(id, { id, name: row.text('stop_name'), isBoardable, ...position })
  })
  return stops
}

async function readTrips(source: FeedSource): Promise<Map<string, Trip>> {
  const routes = new Map<string, string>()
  await eachRow(source, 'routes.txt', 'required', (row) => {
    routes.set(
      row.newId('route_id', routes),
      row.text('route_short_name') || row.text('route_long_name')
    )
  })

  const trips = new Map<string, Trip>()
  await eachRow(source, 'trips.txt', 'required', (row) => {
    if (trips.size === MAX_RUNS)
      row.refuse(`a feed can have at most ${MAX_RUNS.toLocaleString('en')} trips`)
    const id = row.newId('trip_id', trips)
    trips.set(id, {
      id,
      serviceId: row.required('service_id'),
      route: row.reference('route_id', routes, 'routes.txt'),
      headsign: row.text('trip_headsign'),
      calls: new IntegerRows(),
      intervals: []
    })
  })
  await eachRow(source, 'frequencies.txt', 'optional', (row) => {
    row.reference('trip_id', trips, 'trips.txt').intervals.push({
      start: row.time('start_time'),
      end: row.time('end_time'),
      headway: row.integer('headway_secs', 1)
    })
  })
  return trips
}

const timeOrNone = (row: FeedRow, column: string): number =>
  row.text(column) ? row.time(column) : NONE

export async function readNetwork(source: FeedSource): Promise<Network> {
  const stops = await readStops(source)
  const trips = await readTrips(source)
  const stopPlaces = new Map([...stops.keys()].map((id, place) => [id, place]))
  const headsignPlaces = new Map<string, number>()

  await eachRow(source, 'stop_times.txt', 'required', (row) => {
    if (row.number > MAX_STOP_TIMES + 1)
      row.refuse(`a feed can have at most ${MAX_STOP_TIMES.toLocaleString('en')} stop times`)
    // On-demand services have a window in place of a time.
    if (row.text('start_pickup_drop_off_window')) return
    const headsign = row.text('stop_headsign')
    if (!headsignPlaces.has(headsign)) headsignPlaces.set(headsign, headsignPlaces.size)
    row
      .reference('trip_id', trips, 'trips.txt')
      .calls.add([
        row.integer('stop_sequence', 0),
        row.reference('stop_id', stopPlaces, 'stops.txt'),
        timeOrNone(row, 'arrival_time'),
        timeOrNone(row, 'departure_time'),
        row.text('pickup_type') === '1' ? NONE : (headsignPlaces.get(headsign) ?? NONE)
      ])
  })
  return {
    stops: [...stops.values()],
    trips: [...trips.values()],
    headsigns: [...headsignPlaces.keys()]
  }
}
