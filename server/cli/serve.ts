import { buildingPorts } from '@/server/ports/buildingPorts'
import { checkSmtp } from '@/server/ports/smtp'
import { readBuildingSettings, SETTINGS_FILE } from '@/server/settings'

import type { Command } from './command'
import { listenUntilStopped } from './listen'
import { placeOf, withBuilding } from './storage'

export const serveCommand: Command = {
  summary: 'Serve your building',
  details: 'It needs a way to send sign-in codes: SMTP_HOST and SMTP_FROM, or a gateway for SMS.',
  async run({ webFolder }) {
    const settings = readBuildingSettings(process.env)
    await withBuilding(settings, async (database, building) => {
      if (building.isDemo)
        throw new Error(
          `The demo building is in ${placeOf(settings)}. Run "concierge demo" for it, or set up your own elsewhere with "concierge init".`
        )
      const ports = buildingPorts(settings, building)
      if (ports.codeSender.channels.length === 0)
        throw new Error(
          `Nobody could sign in, since there is no way to send codes. Set SMTP_HOST and SMTP_FROM in ${SETTINGS_FILE}, or list sms in GATEWAY_HANDLES.`
        )
      await listenUntilStopped({
        settings,
        database,
        webFolder,
        ports,
        onReady({ log }) {
          log.info(
            {
              database: database.engine,
              codes: ports.codeSender.channels,
              gateway: settings.GATEWAY_HANDLES ?? []
            },
            'Serving'
          )
          // A mail outage must not keep out those who are signed in already.
          if (settings.SMTP_HOST)
            checkSmtp(settings).catch((error: Error) =>
              log.error(
                { cause: error.message },
                'Codes cannot be mailed. Check the SMTP settings.'
              )
            )
        }
      })
    })
  }
}
