import {
  active,
  desk,
  households,
  on,
  personal,
  personalOrDesk,
  residents,
  residentsAndDesk,
  sending
} from './entry'
import type { Entry, Table } from './entry'
import { at, day } from './scene'
import type { Scene } from './scene'

const reason = 'The room is being painted'
const onDiary: Entry = { may: ['resident'], notFound: ['member', 'neighbour', 'landlord'] }

const details = ({ room }: Scene) => ({
  notes: 'Two chairs',
  seats: [],
  cateringItems: room.catering.slice(0, 1).map(({ id }) => ({ id, qty: 2 }))
})
const booking = (scene: Scene) => ({
  amenityId: scene.room.id,
  ...scene.freeHour(),
  ...details(scene),
  confirm: true
})
const reserve = (scene: Scene) => scene.resident.post('/reservations', booking(scene))
const hold = (scene: Scene) =>
  scene.resident.post('/reservations', { ...booking(scene), confirm: false })

const job = (scene: Scene) => ({
  serviceId: scene.service.id,
  slotStart: scene.freeHour().start,
  notes: 'Shirts'
})
const ask = async (scene: Scene) =>
  (await scene.resident.post('/service-requests', job(scene))).created[0]

const cancelled = (make, path: string) => async (scene: Scene) => {
  const record = await make(scene)
  await scene.resident.post(`${path}/${record.id}/cancel`)
  return record
}

function weekly(scene: Scene) {
  const first = job(scene)
  return { ...first, repeat: { freq: 'weekly', until: first.slotStart.slice(0, 10) } }
}

export const bookingRoutes: Table = {
  'GET /home': { may: households },
  'GET /diary/:kind/:id': { ...onDiary, call: on(reserve) },
  'GET /diary/:kind/:id/calendar': { ...onDiary, call: on(reserve) },
  'POST /diary/:kind/:id/acknowledge': { ...onDiary, call: on(ask) },
  'PUT /recommendations/:refType/:refId': {
    may: residents,
    call: on(({ room }) => ({ refType: 'amenity', refId: room.id }), { dismissed: false })
  },

  'GET /amenities': { may: active },
  'GET /amenities/:id/slots': {
    may: residentsAndDesk,
    call: ({ room }) => ({ params: room, query: { date: day(1) } })
  },
  'POST /reservations': { may: residents, call: sending(booking) },
  'GET /reservations': { may: residents },
  'GET /reservations/:id': { ...personalOrDesk, call: on(reserve) },
  'GET /reservations/:id/again': { ...personal, call: on(reserve) },
  'POST /reservations/:id/confirm': { ...personal, call: on(hold, details) },
  'POST /reservations/:id/move': {
    ...personalOrDesk,
    call: on(reserve, (scene) => ({ ...scene.freeHour(), seats: [], reason }))
  },
  'POST /reservations/:id/cancel': { ...personalOrDesk, call: on(reserve, { reason }) },
  'POST /reservations/:id/restore': { ...personal, call: on(cancelled(reserve, '/reservations')) },

  'GET /services': { may: active },
  'GET /services/:id/slots': {
    may: residentsAndDesk,
    call: ({ service }) => ({ params: service, query: { date: day(1) } })
  },
  'GET /services/:id/series': {
    may: residents,
    call: ({ service }) => ({
      params: service,
      query: { slotStart: at(1, 10), freq: 'weekly', until: day(90) }
    })
  },
  'POST /service-requests': { may: residents, call: sending(weekly) },
  'GET /service-requests': { may: residents },
  'GET /service-requests/:id': { ...personalOrDesk, call: on(ask) },
  'GET /service-requests/:id/again': { ...personal, call: on(ask) },
  'POST /service-requests/:id/move': {
    ...personalOrDesk,
    call: on(ask, (scene) => ({ slotStart: scene.freeHour().start, reason }))
  },
  'POST /service-requests/:id/cancel': {
    ...personalOrDesk,
    call: on(ask, { scope: 'one', reason })
  },
  'POST /service-requests/restore': {
    ...personal,
    call: sending(async (scene) => ({
      ids: [(await cancelled(ask, '/service-requests')(scene)).id]
    }))
  },

  'GET /queue': { may: desk },
  'GET /queue/assignees': { may: desk },
  'POST /queue/:kind/:id/assign': {
    may: desk,
    call: on(ask, ({ staff }) => ({ assigneeId: staff.user.id }))
  },
  'POST /queue/:kind/:id/status': { may: desk, call: on(ask, { status: 'confirmed', reason }) }
}
