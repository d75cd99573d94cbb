import type { authContract } from './auth'
import type { callContract } from './calls'
import type { communityContract } from './community'
import type { conciergeContract } from './concierge'
import type { diagnosticsContract } from './diagnostics'
import type { diningContract } from './dining'
import type { doorContract } from './doors'
import type { eventContract } from './eventBookings'
import type { gateContract } from './gate'
import type { homeContract } from './home'
import type { householdContract } from './household'
import type { keycardContract } from './keycards'
import type { manageContract } from './manage'
import type { messageContract } from './messages'
import type { notificationContract } from './notifications'
import type { parcelContract } from './parcels'
import type { passContract } from './passes'
import type { peopleContract } from './people'
import type { profileContract } from './profile'
import type { queueContract } from './queue'
import type { requestContract } from './requests'
import type { reservationContract } from './reservations'
import type { transitContract } from './transit'
import type { valetContract } from './valet'

/** Every route, as types only: the app's client is checked against it and loads none of it. */
export type Api = typeof authContract &
  typeof callContract &
  typeof communityContract &
  typeof conciergeContract &
  typeof diagnosticsContract &
  typeof diningContract &
  typeof doorContract &
  typeof eventContract &
  typeof gateContract &
  typeof homeContract &
  typeof householdContract &
  typeof keycardContract &
  typeof manageContract &
  typeof messageContract &
  typeof notificationContract &
  typeof parcelContract &
  typeof passContract &
  typeof peopleContract &
  typeof profileContract &
  typeof queueContract &
  typeof requestContract &
  typeof reservationContract &
  typeof transitContract &
  typeof valetContract
