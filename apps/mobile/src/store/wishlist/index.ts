import type { Animal } from '@adoption/shared'

/** The wishlist's own copy of an animal, for opening it offline. */
export const savedAnimal = (_noticeNo: string): Animal | undefined => undefined
