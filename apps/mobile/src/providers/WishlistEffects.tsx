export function WishlistEffects() {
  return null
}
