import {
  desk,
  managers,
  on,
  personal,
  personalOrDesk,
  residents,
  residentsAndDesk,
  sending,
  shared
} from './entry'
import type { Table } from './entry'
import { at, day } from './scene'
import type { Scene } from './scene'

const photo = Buffer.from('ffd8ffe000104a464946', 'hex').toString('base64')
const expected = { carrier: 'DHL', expectedOn: day(2), instructions: 'Fragile', handling: 'hold' }
const label = ({ resident }: Scene) => ({
  unitId: resident.user.unitId,
  carrier: 'UPS',
  addressee: 'Maya',
  shelf: 'B2',
  photo
})
const arrive = (scene: Scene) => scene.manager.post('/parcels', label(scene))
const forArrived = (rest) =>
  sending(async (scene) => ({ ids: [(await arrive(scene)).id], ...rest }))

const cart = ({ venue, dish }: Scene) => ({
  venueId: venue.id,
  mode: 'pickup',
  forTime: at(1, 12),
  lines: [{ itemId: dish.id, qty: 1, despiteDiet: true }],
  notes: 'No ice',
  payWith: 'card',
  expectedTotal: dish.price
})
const order = (scene: Scene) => scene.resident.post('/orders', cart(scene))

const venue = (scene: Scene) => ({
  name: scene.unique('Tea Room '),
  description: 'Tea',
  openHour: 8,
  closeHour: 18,
  deliveryFee: 200
})
const addVenue = (scene: Scene) => scene.manager.post('/manage/venues', venue(scene))
const dish = (scene: Scene) => ({
  name: scene.unique('Scone '),
  description: 'Warm',
  section: 'Cakes',
  price: 400,
  contains: ['dairy']
})
const addDish = async (scene: Scene) =>
  scene.manager.post(`/manage/venues/${(await addVenue(scene)).id}/dishes`, dish(scene))
const cafe = on((scene) => scene.venue)

export const deliveryRoutes: Table = {
  'GET /parcels': { may: residents },
  'POST /parcels/expected': { may: residents, call: sending(expected) },
  'DELETE /parcels/:id': {
    ...shared,
    call: on(({ resident }) => resident.post('/parcels/expected', expected))
  },
  'POST /parcels/handling': { ...shared, call: forArrived({ handling: 'deliver' }) },
  'GET /parcels/:id/photo': { ...shared, may: [...shared.may, ...desk], call: on(arrive) },
  'POST /parcels': { may: desk, call: sending(label) },
  'GET /desk/parcels': { may: desk },
  'POST /parcels/release': { may: desk, call: forArrived({ collectedBy: 'Maya' }) },
  'POST /parcels/:id/unit': {
    may: desk,
    call: on(arrive, ({ neighbour }) => ({ unitId: neighbour.user.unitId }))
  },

  'GET /venues': { may: residents },
  'GET /venues/:id': { may: residents, call: cafe },
  'GET /dishes/:id': { may: residentsAndDesk, call: on((scene) => scene.dish) },
  'GET /payment-options': { may: residents },
  'POST /orders': { may: residents, call: sending(cart) },
  'GET /orders': { may: residents },
  'GET /orders/:id': { ...personalOrDesk, call: on(order) },
  'GET /orders/:id/payment-page': {
    ...personal,
    demoRefusal: '422 rule_broken',
    call: async (scene) => ({ params: await order(scene), query: { returnTo: 'web' } })
  },
  'POST /orders/:id/pay': { ...personal, call: on(order, { token: 'test_approve' }) },
  'POST /orders/:id/charge-to-unit': { ...personal, call: on(order) },
  'POST /orders/:id/cancel': { ...personal, call: on(order) },

  'GET /manage/venues': { may: managers },
  'GET /manage/venues/:id': { may: managers, call: cafe },
  'POST /manage/venues': { may: managers, call: sending(venue) },
  'PUT /manage/venues/:id': { may: managers, call: on(addVenue, venue) },
  'POST /manage/venues/:id/active': { may: managers, call: on(addVenue, { active: false }) },
  'GET /manage/venues/:id/orders': { may: managers, call: cafe },
  'GET /manage/venues/:id/dishes': { may: managers, call: cafe },
  'POST /manage/venues/:id/dishes': { may: managers, call: on(addVenue, dish) },
  'PATCH /manage/dishes/:id': {
    may: managers,
    call: on(addDish, (scene) => ({ ...dish(scene), available: false, active: true }))
  }
}
