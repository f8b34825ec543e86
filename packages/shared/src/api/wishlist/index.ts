import { heartApi, type HeartEvents } from './hearts'
import { noteApi, type NoteEvents } from './notes'

export * from './hearts'
export * from './notes'

export const wishlistApi = { ...heartApi, ...noteApi }

export type WishlistEvents = HeartEvents & NoteEvents
