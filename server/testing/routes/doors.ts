import {
  active,
  anyone,
  desk,
  managers,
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

// The member has not been allowed to issue keycards.
const issuers: Entry['may'] = ['resident', 'neighbour']
const issuer: Entry = { may: ['resident'], notFound: ['neighbour'] }

const door = (scene: Scene) => ({
  name: scene.unique('Door '),
  kind: 'door',
  floor: 2,
  common: true,
  forGuests: false
})
const addDoor = (scene: Scene) => scene.manager.post('/access-points', door(scene))

const visit = ({ door }: Scene) => ({
  guestName: 'Sam',
  guestPhone: '+12025550177',
  from: at(0, 8),
  to: at(0, 20),
  accessPointIds: [door.id],
  singleEntry: false
})
const pass = (scene: Scene) => scene.resident.post('/passes', visit(scene))

const card = async (scene: Scene) => ({
  entryId: (await scene.resident.post('/household/entries', { kind: 'staff', name: 'Jo' })).id,
  weekdays: [1, 3],
  startTime: '09:00',
  endTime: '17:00',
  expiresOn: day(30),
  accessPointIds: [scene.door.id],
  cardNumber: scene.unique('CARD00')
})
const keycard = async (scene: Scene) => scene.resident.post('/keycards', await card(scene))

const pickup = async ({ resident }: Scene) => ({
  vehicleEntryId: (
    await resident.post('/household/entries', {
      kind: 'vehicle',
      name: 'Van',
      details: { plate: 'V 1' }
    })
  ).id,
  pickupPoint: 'Front entrance',
  at: at(0, 18)
})
const callCar = async (scene: Scene) => scene.resident.post('/valet-requests', await pickup(scene))

async function readyCar(scene: Scene) {
  const request = await callCar(scene)
  await scene.manager.post(`/queue/valet/${request.id}/status`, { status: 'ready' })
  return request
}

export const doorRoutes: Table = {
  'GET /access-points': { may: residentsAndDesk },
  'POST /access-points/:id/open': { may: residents, call: on((scene) => scene.door) },
  'GET /access-log': { may: desk },
  'GET /manage/access-points': { may: managers },
  'POST /access-points': { may: managers, call: sending(door) },
  'POST /access-points/elevator': {
    may: managers,
    call: sending((scene) => ({
      name: scene.unique('Lift '),
      lowestFloor: 1,
      highestFloor: 3,
      commonFloors: [1]
    }))
  },
  'PUT /access-points/:id': { may: managers, call: on(addDoor, door) },
  'PUT /access-points/:id/active': { may: managers, call: on(addDoor, { active: false }) },

  'GET /passes': { may: residents },
  'GET /passes/:id': { ...personal, call: on(pass) },
  'POST /passes': { may: residents, call: sending(visit) },
  'POST /passes/:id/extend': { ...personal, call: on(pass, { to: at(1, 20) }) },
  'POST /passes/:id/revoke': { ...personal, call: on(pass) },
  'GET /visit/:code': { may: anyone, call: on(pass) },

  'GET /keycards': { may: issuers },
  'GET /keycards/:id': { ...issuer, call: on(keycard) },
  'POST /keycards': { ...issuer, call: sending(card) },
  'POST /keycards/:id/revoke': { ...issuer, call: on(keycard) },

  'POST /gate/scan': {
    may: [...desk, 'gate'],
    call: sending(async (scene) => ({
      code: (await pass(scene)).code,
      accessPointId: scene.door.id
    }))
  },
  'GET /gate/door': { may: ['gate'], notFound: desk },
  'GET /gate/devices': { may: managers },
  'POST /gate/pair': {
    may: managers,
    call: sending(({ door }) => ({ name: 'Side gate', accessPointId: door.id }))
  },
  'DELETE /gate/devices/:id': {
    may: managers,
    call: on(async ({ recruit }) => (await recruit.gate()).user)
  },

  'GET /valet': { may: residents },
  'POST /valet-requests': {
    may: ['resident', 'member'],
    notFound: ['neighbour'],
    call: sending(pickup)
  },
  'GET /valet-requests/:id': { ...personalOrDesk, call: on(callCar) },
  'POST /valet-requests/:id/cancel': { ...personal, call: on(callCar) },
  'POST /valet-requests/:id/close': { ...personal, call: on(readyCar) },

  'GET /transit/departures': {
    may: active,
    call: async ({ resident }) => {
      const { lat, lng } = (await resident.get('/me')).building
      return { query: { lat, lng } }
    }
  }
}
