import type { CardPayments } from './cardPayments'
import type { Clock } from './clock'
import type { CodeSender } from './codeSender'
import type { DoorController } from './doorController'
import type { Notifier } from './notifier'

/** A port that is absent has no system behind it, and its feature says so. */
export type Ports = {
  clock: Clock
  codeSender: CodeSender
  notifier: Notifier
  cardPayments?: CardPayments
  doorController?: DoorController
}
