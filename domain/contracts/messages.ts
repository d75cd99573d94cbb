import { z } from 'zod'

import { MAX_MESSAGE_LENGTH } from '../rules/messages'

import { done, id, instant, instantInput, listOf, pageQuery, requiredText, text } from './fields'
import type { Contract } from './route'

const person = z.object({ id, name: z.string() })
export type Person = z.infer<typeof person>

const neighbour = person.extend({ unitNumber: z.string() })
export type Neighbour = z.infer<typeof neighbour>

/** A conversation is named by whom it is with, so that one can be written to before it exists. */
export const peerId = z.union([z.literal('desk'), id], 'Give a person’s id, or "desk".')
const params = z.object({ peerId })

const peer = z.object({
  peerId: z.string(),
  name: z.string(),
  /** For a neighbour, only while they are in the directory. */
  unitNumber: z.string().nullable()
})

const conversation = peer.extend({ id, preview: z.string(), lastAt: instant, unread: z.int() })
export type Conversation = z.infer<typeof conversation>

const correspondent = peer.extend({
  /** The caller has blocked them. */
  blocked: z.boolean(),
  reachable: z.boolean()
})
export type Correspondent = z.infer<typeof correspondent>

const message = z.object({
  id,
  conversationId: id,
  senderId: id,
  senderName: z.string(),
  /** From the caller's side, which for staff is the whole desk. */
  mine: z.boolean(),
  kind: z.enum(['text', 'missed_call']),
  body: z.string(),
  clientKey: z.string().nullable(),
  sentAt: instant
})
export type Message = z.infer<typeof message>

const messageInput = z.object({
  body: requiredText(MAX_MESSAGE_LENGTH, 'Write a message.'),
  /** Matches a message to its queued copy. A repeat returns the first message, however late it comes. */
  clientKey: requiredText(100, 'The client key is empty.').optional()
})
export type MessageInput = z.infer<typeof messageInput>

export const messageContract = {
  'GET /conversations': {
    summary: "The caller's conversations, latest first; for staff, the desk's",
    access: 'account',
    query: pageQuery,
    response: listOf(conversation)
  },
  'GET /conversations/:peerId': {
    summary: 'Who a conversation is with: "desk" or a neighbour; for staff, any resident',
    access: 'account',
    params,
    response: correspondent
  },
  'GET /conversations/:peerId/messages': {
    summary: "A conversation's messages, latest first",
    access: 'account',
    params,
    query: pageQuery,
    response: listOf(message)
  },
  'POST /conversations/:peerId/messages': {
    summary: 'Send a message',
    access: 'account',
    creates: true,
    params,
    body: messageInput,
    response: message
  },
  'POST /conversations/:peerId/read': {
    summary: 'Mark the messages sent up to a moment as read',
    access: 'account',
    params,
    body: z.object({ upTo: instantInput }),
    response: done
  },
  'GET /messages/unread': {
    summary: 'How many messages wait for the caller',
    access: 'account',
    response: z.object({ count: z.int() })
  },
  'GET /directory': {
    summary: 'The neighbours who chose to be listed, by name',
    access: 'resident',
    query: pageQuery.extend({ search: text(100).optional() }),
    response: listOf(neighbour)
  },
  'GET /blocks': {
    summary: 'The people that the caller has blocked, by name',
    access: 'household',
    query: pageQuery,
    response: listOf(person)
  },
  'PUT /blocks/:userId': {
    summary: 'Block a person, or unblock them',
    access: 'household',
    body: z.object({ blocked: z.boolean() }),
    response: done
  }
} satisfies Contract
