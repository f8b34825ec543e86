import type { DeviceToken } from '@adoption/shared'

/** The notification to open with its animal. Null opens the inbox. */
export type PushTarget = { id: string; noticeNo: string } | null

/** What the member is shown, for one notification or for several at once. */
export interface Push {
  title: string
  body: string
  target: PushTarget
}

/** How pushes reach this device. Each `on` returns how to stop listening. */
export interface PushChannel {
  /**
   * Gets ready to receive, without asking for permission, under the name that the system's settings
   * will show. Gives the device's token, if any.
   */
  register: (name: string) => Promise<DeviceToken | null>
  /** Stops receiving, and takes back what is still shown. */
  unregister: () => Promise<void>
  /** Shows a push: to `onReceive` while the app is open, and otherwise as the device can. */
  emit: (push: Push) => Promise<void>
  onReceive: (handler: (push: Push) => void) => () => void
  /** Hears a tap on a push, also the one that launched the app. */
  onOpen: (handler: (target: PushTarget) => void) => () => void
}
