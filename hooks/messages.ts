import { useEffect, useState } from 'react'

import { AppState } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

import type { Conversation, Correspondent, Message } from '@/domain/contracts/messages'
import { accountStorage } from '@/lib/accountStorage'
import { newIdempotencyKey, request } from '@/lib/api/request'
import { refresh } from '@/lib/cache'
import { enqueue } from '@/lib/outbox'
import type { OutboxEntry } from '@/lib/outbox'

import { useOnline } from './connection'
import { useOutbox } from './outbox'
import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'
import { useAccount } from './session'

const SEND = 'POST /conversations/:peerId/messages'
type QueuedMessage = OutboxEntry<typeof SEND>

export const useConversations = (): PagedRead<Conversation> =>
  useList('GET /conversations', {}, { refreshOn: ['message.new', 'message.read'] })

export const useCorrespondent = (peerId: string): Read<Correspondent> =>
  useRead('GET /conversations/:peerId', { params: { peerId } })

export const useMessages = (peerId: string): PagedRead<Message> =>
  useList(
    'GET /conversations/:peerId/messages',
    { params: { peerId } },
    { refreshOn: ['message.new'] }
  )

/** A message can be listed before the answer to its sending arrives, so it is matched by its key. */
export const useQueuedMessages = (listed: Message[] = []): QueuedMessage[] =>
  useOutbox(SEND).filter(
    ({ input }) => !listed.some(({ clientKey }) => clientKey === input.body.clientKey)
  )

export const queueMessage = (peerId: string, body: string): Promise<void> =>
  enqueue(SEND, { params: { peerId }, body: { body, clientKey: newIdempotencyKey() } })

/** Marks what is listed as read, while the user can see it. */
export function useMarkRead(peerId: string, listed: Message[] | undefined): void {
  const upTo = listed?.find(({ mine }) => !mine)?.sentAt
  const isFocused = useIsFocused()
  const isOnline = useOnline()
  useEffect(() => {
    if (!upTo || !isFocused || !isOnline) return
    const mark = (): void => {
      if (AppState.currentState === 'background') return
      request('POST /conversations/:peerId/read', { params: { peerId }, body: { upTo } }).then(
        () => Promise.all([refresh('message.new'), refresh('notification.new')]),
        // They stay unread until the conversation is next shown.
        () => {}
      )
    }
    mark()
    const subscription = AppState.addEventListener('change', mark)
    return () => subscription.remove()
  }, [peerId, upTo, isFocused, isOnline])
}

/** Unsent text, kept on the device for when the conversation is opened again. */
export function useDraft(peerId: string): [string, (text: string) => void] {
  const { id } = useAccount().user
  const key = `draft:${peerId}`
  const [draft, setDraft] = useState<string>()
  useEffect(() => {
    void accountStorage(id)
      .getItem(key)
      .then((stored) => setDraft((typed) => typed ?? stored ?? ''))
  }, [id, key])
  function save(text: string): void {
    setDraft(text)
    void (text ? accountStorage(id).setItem(key, text) : accountStorage(id).removeItem(key))
  }
  return [draft ?? '', save]
}
