import { Screen } from '@/components/ui/Screen'

export function WishlistScreen() {
  return (
    <Screen title="Wishlist" tab>
      {null}
    </Screen>
  )
}
