import { z } from 'zod'
import { animalFilterSchema } from '../filter/schema'
import { animalSchema, kindChoices } from './animal'
import { instantSchema, keySchema, pageOf, pageQuerySchema } from './common'
import type { Endpoints } from './endpoint'

export const MAX_SUBSCRIPTIONS = 10
const MAX_DEVICE_TOKEN_LENGTH = 1024

/** Never add one: the app of 0.1.0 crashes on a type that it does not know. Add a reason. */
const notificationTypes = ['newInRegion', 'statusChanged', 'noticeEnding'] as const
export const alertReasons = [
  'arrived',
  'statusChanged',
  'noticeExtended',
  'noticeShortened',
  'noticeEnding',
] as const
export const devicePlatforms = ['ios', 'android'] as const

export type AlertReason = (typeof alertReasons)[number]

const idParams = z.object({ id: z.uuid() })
const tokenParams = z.object({ token: keySchema })

// A mistyped parameter would otherwise alert to every animal.
const searchSchema = animalFilterSchema.strict()

const newSubscriptionSchema = z
  .object({
    filter: searchSchema.optional().describe("The list's parameters"),
    regionCode: keySchema.optional().describe('In place of `filter`, a search of one region'),
    kind: z
      .enum(kindChoices)
      .optional()
      .meta({ description: 'Goes with `regionCode`', default: 'all' }),
  })
  .refine(
    ({ filter, regionCode, kind }) => (filter ? !regionCode && !kind : regionCode),
    'Expected either filter, or regionCode with an optional kind'
  )

export type NewSubscription = z.infer<typeof newSubscriptionSchema>

const subscriptionSchema = z.object({
  id: z.uuid(),
  filter: animalFilterSchema,
  regionCode: z.string().describe("The filter's first region, or its `near`, or empty"),
  kind: z.enum(kindChoices),
  active: z.boolean(),
  createdAt: instantSchema,
})

export type Subscription = z.infer<typeof subscriptionSchema>

const switchesSchema = z.object({
  interestedAlerts: z.boolean().describe('Alerts about animals on the wishlist; on by default'),
  mailAlerts: z.boolean().describe('Every alert by mail too; off by default'),
})

const prefsChangeSchema = switchesSchema
  .partial()
  .refine(change => Object.keys(change).length > 0, 'Expected interestedAlerts or mailAlerts')

export type AlertPrefsChange = z.infer<typeof prefsChangeSchema>

const prefsSchema = switchesSchema.extend({
  mailAvailable: z.boolean().describe('The member signs in by e-mail, and the server sends mail'),
})

export type AlertPrefs = z.infer<typeof prefsSchema>

const notificationSchema = z.object({
  id: z.uuid(),
  type: z.enum(notificationTypes),
  reason: z.enum(alertReasons).describe('Finer than `type`. A later release may add more'),
  noticeNo: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  read: z.boolean(),
})

export type Notification = z.infer<typeof notificationSchema>

const inboxItemSchema = notificationSchema.extend({
  animal: animalSchema.optional().describe('As it is now. Only a copy saved by 0.1.0 lacks it'),
})

export type InboxItem = z.infer<typeof inboxItemSchema>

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
    summary: "The member's alerts, oldest first",
    access: 'member',
    response: pageOf(subscriptionSchema),
  },
  subscribe: {
    method: 'post',
    path: '/subscriptions',
    summary: `Add an alert of the new animals that a search would list. A duplicate, or one more than ${MAX_SUBSCRIPTIONS}, is a conflict`,
    access: 'member',
    body: newSubscriptionSchema,
    response: subscriptionSchema,
    status: 201,
  },
  editSubscription: {
    method: 'put',
    path: '/subscriptions/:id',
    summary: "Replace an alert's search. A duplicate is a conflict",
    access: 'member',
    params: idParams,
    body: z.object({ filter: searchSchema }),
    response: subscriptionSchema,
  },
  unsubscribe: {
    method: 'delete',
    path: '/subscriptions/:id',
    summary: 'Remove an alert',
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
    body: prefsChangeSchema,
    response: prefsSchema,
  },
  askToStopAlertMail: {
    method: 'get',
    path: '/unsubscribe/:token',
    summary:
      "The page behind a mail's unsubscribe link. It changes nothing, as scanners open links",
    access: 'public',
    params: tokenParams,
    produces: 'text/html',
  },
  stopAlertMail: {
    method: 'post',
    path: '/unsubscribe/:token',
    summary: "Turn alerts by mail off, from that page or by a mail program's one click (RFC 8058)",
    access: 'public',
    params: tokenParams,
    produces: 'text/html',
  },
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'A page of the inbox, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: pageOf(inboxItemSchema).extend({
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
