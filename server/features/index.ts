import type { Feature } from '@/server/core/feature'

import { authFeature } from './auth'
import { callsFeature } from './calls'
import { communityFeature } from './community'
import { conciergeFeature } from './concierge'
import { diagnosticsFeature } from './diagnostics'
import { diningFeature } from './dining'
import { doorsFeature } from './doors'
import { eventsFeature } from './events'
import { gateFeature } from './gate'
import { gatewayFeature } from './gateway'
import { homeFeature } from './home'
import { householdFeature } from './household'
import { keycardsFeature } from './keycards'
import { manageFeature } from './manage'
import { messagesFeature } from './messages'
import { notificationsFeature } from './notifications'
import { parcelsFeature } from './parcels'
import { passesFeature } from './passes'
import { peopleFeature } from './people'
import { profileFeature } from './profile'
import { queueFeature } from './queue'
import { requestsFeature } from './requests'
import { reservationsFeature } from './reservations'
import { transitFeature } from './transit'
import { valetFeature } from './valet'

export const features: Feature[] = [
  authFeature,
  callsFeature,
  communityFeature,
  conciergeFeature,
  diagnosticsFeature,
  diningFeature,
  doorsFeature,
  eventsFeature,
  gateFeature,
  gatewayFeature,
  householdFeature,
  keycardsFeature,
  manageFeature,
  messagesFeature,
  parcelsFeature,
  passesFeature,
  peopleFeature,
  profileFeature,
  queueFeature,
  requestsFeature,
  reservationsFeature,
  transitFeature,
  valetFeature,
  // Last, since their hooks clear away what the others' may add.
  homeFeature,
  notificationsFeature
]
