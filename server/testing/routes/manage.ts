import { managers, on, sending } from './entry'
import type { Entry, Table } from './entry'
import { day } from './scene'
import type { Scene } from './scene'

const unit = (scene: Scene) => ({ number: scene.unique('U'), floor: 4 })
const addUnit = (scene: Scene) => scene.newUnit()
const colleague = async ({ recruit }: Scene) => (await recruit.staff()).user

const listing = (scene: Scene) => ({
  name: scene.unique('Studio '),
  description: 'Bright',
  icon: 'easel',
  openHour: 8,
  closeHour: 18,
  active: true
})
const amenity = (scene: Scene) => ({
  ...listing(scene),
  type: 'room',
  capacity: 4,
  slotMin: 30,
  catering: [{ name: 'Tea', price: 300, contains: ['dairy'] }]
})
const service = (scene: Scene) => ({
  ...listing(scene),
  durationMin: 30,
  price: 900,
  jobsPerSlot: 2,
  forKind: 'pet',
  forSpecies: 'Dog'
})

async function housemate({ recruit }: Scene) {
  const { user } = await recruit.member()
  return { id: user.householdId, userId: user.id }
}

const calls: Record<string, Entry['call']> = {
  'GET /retired-units': undefined,
  'GET /units/:id': on(({ resident }) => ({ id: resident.user.unitId })),
  'POST /units': sending(unit),
  'PUT /units/:id': on(addUnit, unit),
  'POST /units/:id/retire': on(addUnit),
  'POST /units/:id/restore': on(async (scene) =>
    scene.manager.post(`/units/${(await addUnit(scene)).id}/retire`)
  ),
  'GET /households/:id/move-out': on(({ neighbour }) => ({
    id: neighbour.user.householdId
  })),
  'POST /households/:id/move-out': on(housemate),
  'DELETE /households/:id/people/:userId': on(housemate),
  'GET /staff': undefined,
  'POST /staff': sending((scene) => ({ name: 'Dee', contact: scene.newEmail(), canManage: false })),
  'PATCH /staff/:id': on(colleague, { canManage: true }),
  'DELETE /staff/:id': on(colleague),
  'GET /catalog/amenities': undefined,
  'POST /amenities': sending(amenity),
  'POST /amenities/:id/affected': on((scene) => scene.room, amenity),
  'PUT /amenities/:id': on((scene) => scene.manager.post('/amenities', amenity(scene)), amenity),
  'GET /catalog/services': undefined,
  'POST /services': sending(service),
  'POST /services/:id/affected': on((scene) => scene.service, service),
  'PUT /services/:id': on((scene) => scene.manager.post('/services', service(scene)), service),
  'GET /charges.csv': () => ({ query: { from: day(-31), to: day(0) } })
}

export const manageRoutes: Table = Object.fromEntries(
  Object.entries(calls).map(([route, call]) => [route, { may: managers, call }])
)
