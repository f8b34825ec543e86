import type { Endpoints } from './endpoint'

export const wishlistApi = {} satisfies Endpoints

export type WishlistEvents = Record<never, never>
