import type { CardPayments } from './cardPayments'
import type { DoorController } from './doorController'
import type { Gateway } from './gateway'

export const gatewayCards = (gateway: Gateway, page: string, currency: string): CardPayments => ({
  paymentPage({ orderId, amount, returnUrl }) {
    const url = new URL(page)
    for (const [name, value] of Object.entries({ orderId, amount, currency, returnUrl }))
      url.searchParams.set(name, String(value))
    return url.href
  },
  charge: async (orderId, amount, token) =>
    (await gateway('card.charge', { orderId, amount, currency, token })).status,
  refund: async (orderId) => void (await gateway('card.refund', { orderId }))
})

export const gatewayDoors = (gateway: Gateway): DoorController => ({
  open: async ({ accessPointId, name, kind, floor }) =>
    (await gateway('door.open', { accessPointId, name, kind, floor })).status
})
