import { accountRoutes } from './accounts'
import { bookingRoutes } from './bookings'
import { communityRoutes } from './community'
import { deliveryRoutes } from './deliveries'
import { doorRoutes } from './doors'
import type { Call, Caller, Table } from './entry'
import { manageRoutes } from './manage'
import type { Scene } from './scene'

/** Every route. Who may call each is written from the product's rules, never read from its contract. */
export const routes: Table = {
  ...bookingRoutes,
  ...deliveryRoutes,
  ...doorRoutes,
  ...communityRoutes,
  ...accountRoutes,
  ...manageRoutes
}

/** A call that would succeed, and who makes it. */
export async function validCall(
  scene: Scene,
  route: string,
  caller: Caller = routes[route].may[0]
) {
  const { call, spendsCaller } = routes[route]
  const who = spendsCaller ? await scene.recruit[caller]() : scene[caller]
  const { params, ...rest }: Call = (await call?.(scene, who)) ?? {}
  const names = route.match(/(?<=:)\w+/g) ?? []
  return {
    who,
    call: { ...rest, params: Object.fromEntries(names.map((name) => [name, params[name]])) } as Call
  }
}
