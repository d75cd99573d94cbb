import { useEffect } from 'react'

import type { ServerEvent } from '@/domain/contracts/events'
import { request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { deviceNotifications } from '@/lib/device/notifications'
import { openLink } from '@/lib/navigation'
import { connectRealtime, onServerEvent } from '@/lib/realtime'
import { toast } from '@/lib/toast'

import { reloadAccount } from './session'

// The next connection tries again.
const ignoreFailure = (): void => {}

async function announce({
  title,
  body,
  link
}: Extract<ServerEvent, { type: 'notification.new' }>): Promise<void> {
  if (await deviceNotifications.show({ title, body, link })) return
  toast({
    title,
    detail: body,
    action: link === '/' ? undefined : { label: 'Open', run: () => openLink(link) }
  })
}

function follow(event: ServerEvent): void {
  const mayHaveMissedAnything = event.type === 'ready' || event.type === 'account.changed'
  if (mayHaveMissedAnything) reloadAccount().catch(ignoreFailure)
  void refresh(mayHaveMissedAnything ? undefined : event.type)
  if (event.type === 'notification.new') void announce(event)
}

/** Keeps the account and every read up to date, and this device enrolled for pushes. */
export function useRealtime(): void {
  useEffect(() => {
    const stopFollowing = onServerEvent(follow)
    const disconnect = connectRealtime()
    deviceNotifications
      .enrol()
      .then((body) => body && request('POST /devices', { body }))
      .catch(ignoreFailure)
    return () => {
      stopFollowing()
      disconnect()
    }
  }, [])
}
