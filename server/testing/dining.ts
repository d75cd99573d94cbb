import { eq } from 'drizzle-orm'

import { charges } from '@/db/schema/people'

/** The body of a pickup order for one dish, as soon as possible. */
export async function orderFor(
  who,
  dishName = 'Avocado toast',
  extra = {},
  venueName = 'Lobby Café'
) {
  const venue = await who.find('/venues', venueName)
  const dish = (await who.get(`/venues/${venue.id}`)).dishes.find(({ name }) => name === dishName)
  return {
    venueId: venue.id,
    mode: 'pickup',
    payWith: 'unit',
    lines: [{ itemId: dish.id, qty: 1 }],
    ...extra
  }
}

export const ticketOf = async (desk, { id }) =>
  (await desk.get('/queue?kind=order')).items.find((task) => task.id === id)

export const amountsBilled = async (server, who) =>
  (await server.db.select().from(charges).where(eq(charges.userId, who.user.id)))
    .map(({ amount }) => amount)
    .sort((a, b) => b - a)
