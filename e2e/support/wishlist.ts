import { listAnimals, wishlistOf } from '@adoption/backend/__tests__/support/wishlist'
import { cards, expect, openTab } from './fixtures'
import { launchAsMember } from './sign-in'

export const EMAIL = 'ara@example.com'
export const ADD = 'Add to wishlist'
export const REMOVE = 'Remove from wishlist'

export const listed = (server, count) => listAnimals(server, count, 'inCare')

/** Opens the Wishlist tab of a member who has hearted these animals. */
export async function openWishlistOf(page, server, animals) {
  const member = await launchAsMember(page, server, EMAIL)
  const account = wishlistOf(server, member)
  await account.merge(animals)
  await openTab(page, 'Wishlist')
  await expect(cards(page).first()).toBeVisible()
  return { ...member, ...account }
}
