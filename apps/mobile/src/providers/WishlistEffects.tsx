import { useEffect } from 'react'
import { onOnlineChange } from '@/lib/network/connection'
import { onForeground } from '@/lib/platform/on-foreground'
import { onForeignWrite } from '@/lib/platform/on-foreign-write'
import { onMemberEvent, onSocketConnect } from '@/lib/network/socket'
import { onAccountDeleted, useSession } from '@/store/account/session'
import { wishlist } from '@/store/wishlist'
import { notebook } from '@/store/wishlist/notes'

/** Returns the ways to stop. */
function keepSynced(list: typeof wishlist | typeof notebook) {
  function followSession() {
    const { restored, member, token } = useSession.getState()
    if (restored) list.setSession(member && token ? { memberId: member.id, token } : null)
  }
  followSession()
  return [
    // Not through a render: no frame may show one member's hearts or notes to the next.
    useSession.subscribe(followSession),
    onAccountDeleted(list.forget),
    onSocketConnect(list.reconnected),
    onForeground(list.reconnected),
    onOnlineChange(online => online && list.reconnected()),
    onForeignWrite(list.localKey, () => void list.reread()),
  ]
}

export function WishlistEffects() {
  useEffect(() => {
    const stops = [
      ...[wishlist, notebook].flatMap(keepSynced),
      onMemberEvent('wishlistChanged', wishlist.receiveUpdate),
      onMemberEvent('notesChanged', notebook.receiveUpdate),
    ]
    return () => stops.forEach(stop => stop())
  }, [])
  return null
}
