import { listAnimals, wishlistOf } from '@adoption/backend/__tests__/support/wishlist'
import { cards, expect, openTab } from './fixtures'
import { signInThroughApp } from './sign-in'

export const EMAIL = 'ara@example.com'
export const ADD = 'Add to wishlist'
export const REMOVE = 'Remove from wishlist'

export const listed = (server, count) => listAnimals(server, count, 'inCare')

/** Signs in to an account that has hearted these animals, and opens its Wishlist tab. */
export async function openWishlistOf(page, server, animals) {
  const member = await signInThroughApp(page, server, EMAIL)
  const account = wishlistOf(server, member)
  await account.merge(animals)
  await openTab(page, 'Wishlist')
  await expect(cards(page).first()).toBeVisible()
  return { ...member, ...account }
}
