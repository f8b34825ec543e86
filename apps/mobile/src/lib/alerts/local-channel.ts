import { createListeners } from '../platform/listeners'
import type { Push, PushChannel, PushTarget } from './types'

const received = createListeners<[Push]>()
const opened = createListeners<[PushTarget]>()

/** The channel within the open app. It needs no device, so the stand-in can drive it in tests. */
export const localChannel: PushChannel = {
  register: async () => null,
  unregister: async () => {},
  emit: async push => received.tell(push),
  onReceive: received.add,
  onOpen: opened.add,
}

/** A tap on a push that the app itself shows. */
export const openLocalPush = opened.tell
