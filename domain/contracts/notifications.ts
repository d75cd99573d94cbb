import { z } from 'zod'

import { done, id, instant, listOf, pageQuery, requiredText } from './fields'
import type { Contract } from './route'

const notification = z.object({
  id,
  title: z.string(),
  body: z.string(),
  /** The path in the app that it opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instant
})
export type Notification = z.infer<typeof notification>

const device = z.object({
  deviceToken: requiredText(1000, 'The device token is empty.'),
  platform: z.enum(['ios', 'android'])
})
export type Device = z.infer<typeof device>

export const notificationContract = {
  'GET /notifications': {
    summary: "The caller's notifications, latest first",
    access: 'active',
    query: pageQuery,
    response: listOf(notification)
  },
  'POST /notifications/read': { summary: 'Mark all as read', access: 'active', response: done },
  'POST /devices': {
    summary: "Register this device's push token",
    access: 'account',
    body: device,
    response: done
  }
} satisfies Contract
