import type { Building } from '@/domain/contracts/auth'
import { pushingNotifier } from '@/server/features/gateway/service'
import type { BuildingSettings } from '@/server/settings'

import type { Ports } from '.'
import { runningClock } from './clock'
import type { CodeSender, Contact } from './codeSender'
import { signedGateway } from './gateway'
import type { Gateway } from './gateway'
import { gatewayCards, gatewayDoors } from './gatewayAdapters'
import { localNotifier } from './notifier'
import { smtpMailer } from './smtp'

function codeSenderFor(
  settings: BuildingSettings,
  buildingName: string,
  sms: Gateway | undefined
): CodeSender {
  const mail = settings.SMTP_HOST ? smtpMailer(settings, buildingName) : undefined
  const senders: Record<
    Contact['channel'],
    ((to: string, text: string) => Promise<unknown>) | undefined
  > = {
    email:
      mail &&
      ((to, text) =>
        mail({
          to,
          subject: `Your code for ${buildingName}`,
          text: `${text}\n\nIf you did not ask for it, ignore this message.\n`
        })),
    phone: sms && ((to, text) => sms('sms.send', { to, text }))
  }
  return {
    channels: (['email', 'phone'] as const).filter((channel) => senders[channel]),
    async send({ channel, target }, code) {
      const send = senders[channel]
      if (!send) throw new Error(`Codes cannot be sent by ${channel}.`)
      await send(target, `${code} is your code for ${buildingName}. Do not share it.`)
    }
  }
}

/** A real building's ports. One with no system behind it is left out, never simulated. */
export function buildingPorts(
  settings: BuildingSettings,
  building: Pick<Building, 'name' | 'currency'>
): Ports {
  const {
    GATEWAY_URL: url,
    GATEWAY_SECRET: secret,
    GATEWAY_HANDLES: handles = [],
    GATEWAY_PAYMENT_PAGE: page
  } = settings
  const clock = runningClock()
  const gateway = url && secret ? signedGateway({ url, secret, clock }) : undefined
  const [sms, push, cards, doors] = (['sms', 'push', 'cards', 'doors'] as const).map((job) =>
    handles.includes(job) ? gateway : undefined
  )
  return {
    clock,
    codeSender: codeSenderFor(settings, building.name, sms),
    notifier: push ? pushingNotifier(push) : localNotifier,
    cardPayments: cards && page ? gatewayCards(cards, page, building.currency) : undefined,
    doorController: doors && gatewayDoors(doors)
  }
}
