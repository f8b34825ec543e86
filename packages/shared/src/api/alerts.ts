import { z } from 'zod'
import { kindChoices } from './animal'
import { instantSchema, keySchema, pageOf, pageQuerySchema } from './common'
import type { Endpoints } from './endpoint'

export const MAX_SUBSCRIPTIONS = 10
const MAX_DEVICE_TOKEN_LENGTH = 1024

export const notificationTypes = ['newInRegion', 'statusChanged', 'noticeEnding'] as const
export const devicePlatforms = ['ios', 'android'] as const

const idParams = z.object({ id: z.uuid() })

const newSubscriptionSchema = z.object({
  regionCode: keySchema,
  kind: z.enum(kindChoices).default('all'),
})

export type NewSubscription = z.infer<typeof newSubscriptionSchema>

const subscriptionSchema = z.object({
  id: z.uuid(),
  regionCode: z.string(),
  kind: z.enum(kindChoices),
  active: z.boolean(),
  createdAt: instantSchema,
})

export type Subscription = z.infer<typeof subscriptionSchema>

const prefsSchema = z.object({
  interestedAlerts: z.boolean().describe('Alerts about animals on the wishlist; on by default'),
})

export type AlertPrefs = z.infer<typeof prefsSchema>

const notificationSchema = z.object({
  id: z.uuid(),
  type: z.enum(notificationTypes),
  noticeNo: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  read: z.boolean(),
})

export type Notification = z.infer<typeof notificationSchema>

const deviceTokenSchema = z.object({
  token: z
    .string()
    .trim()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'Expected printable ASCII'),
  platform: z.enum(devicePlatforms),
})

export type DeviceToken = z.infer<typeof deviceTokenSchema>

export const alertApi = {
  listSubscriptions: {
    method: 'get',
    path: '/subscriptions',
    summary: "The member's region alerts, oldest first",
    access: 'member',
    response: pageOf(subscriptionSchema),
  },
  subscribe: {
    method: 'post',
    path: '/subscriptions',
    summary: `Add a region alert. A duplicate, or one more than ${MAX_SUBSCRIPTIONS}, is a conflict`,
    access: 'member',
    body: newSubscriptionSchema,
    response: subscriptionSchema,
    status: 201,
  },
  unsubscribe: {
    method: 'delete',
    path: '/subscriptions/:id',
    summary: 'Remove a region alert',
    access: 'member',
    params: idParams,
  },
  getAlertPrefs: {
    method: 'get',
    path: '/alert-prefs',
    summary: "The member's alert preferences",
    access: 'member',
    response: prefsSchema,
  },
  setAlertPrefs: {
    method: 'patch',
    path: '/alert-prefs',
    summary: 'Change the alert preferences',
    access: 'member',
    body: prefsSchema,
    response: prefsSchema,
  },
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'A page of the inbox, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: pageOf(notificationSchema).extend({
      unread: z.int().describe('In the whole inbox'),
    }),
  },
  getNews: {
    method: 'get',
    path: '/notifications/news',
    summary: 'The unread notifications that a device has yet to announce',
    access: 'member',
    query: z.object({
      after: z.uuid().optional().describe('The id of the `latest` that the device last announced'),
    }),
    response: z.object({ count: z.int(), latest: notificationSchema.nullable() }),
  },
  markRead: {
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'member',
    params: idParams,
  },
  markAllRead: {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the whole inbox as read',
    access: 'member',
  },
  registerDevice: {
    method: 'post',
    path: '/device-tokens',
    summary:
      "Store this session's device token, taking it from whoever had it. It goes at sign-out",
    access: 'member',
    body: deviceTokenSchema,
  },
} satisfies Endpoints

export interface AlertEvents {
  notification: Notification
}
