import type { AccountEvents } from './account'
import type { AlertEvents } from './alerts'
import type { WishlistEvents } from './wishlist'

/** What the server sends over Socket.IO to a member's devices: each event's name and payload. */
export type MemberEvents = WishlistEvents & AlertEvents & AccountEvents
