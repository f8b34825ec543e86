import { useEffect } from 'react'
import { onOnlineChange } from '@/lib/network/connection'
import { onForeground } from '@/lib/platform/on-foreground'
import { onForeignWrite } from '@/lib/platform/on-foreign-write'
import { onMemberEvent, onSocketConnect } from '@/lib/network/socket'
import { onAccountDeleted, useSession } from '@/store/account/session'
import { wishlist } from '@/store/wishlist'
import { localSlot } from '@/store/wishlist/engine/format'

function followSession() {
  const { restored, member, token } = useSession.getState()
  if (restored) wishlist.setSession(member && token ? { memberId: member.id, token } : null)
}

export function WishlistEffects() {
  useEffect(() => {
    followSession()
    const stops = [
      // Not through a render: no frame may show one member's hearts to the next.
      useSession.subscribe(followSession),
      onAccountDeleted(wishlist.forget),
      onMemberEvent('wishlistChanged', wishlist.receiveUpdate),
      onSocketConnect(wishlist.reconnected),
      onForeground(wishlist.reconnected),
      onOnlineChange(online => online && wishlist.reconnected()),
      onForeignWrite(localSlot.key, () => void wishlist.reread()),
    ]
    return () => stops.forEach(stop => stop())
  }, [])
  return null
}
