import { useEffect } from 'react'

import { deliverOutbox, outbox } from '@/lib/outbox'
import type { OutboxEntry, QueuedKey } from '@/lib/outbox'
import { useStore } from '@/lib/store'

import { useAccount } from './session'

export function useOutboxDelivery(): void {
  const { id } = useAccount().user
  useEffect(() => deliverOutbox(id), [id])
}

/** What is queued for a route, oldest first, without the entries that have arrived in `listed`. */
export function useOutbox<Key extends QueuedKey>(
  route: Key,
  listed: { id: string }[] = []
): OutboxEntry<Key>[] {
  return useStore(outbox).filter(
    (entry) => entry.route === route && !listed.some(({ id }) => id === entry.sentAs)
  ) as OutboxEntry<Key>[]
}
