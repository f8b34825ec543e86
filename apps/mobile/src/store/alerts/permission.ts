import { create } from 'zustand'
import { askForPermission, readPermission, type Permission } from '@/lib/alerts/permission'

/** Null until it has been read. */
export const usePermission = create<Permission | null>(() => null)

export const refreshPermission = async () => usePermission.setState(await readPermission(), true)

/** Asks, unless the member has answered before. */
export async function ensurePermission() {
  if ((await readPermission()) === 'unasked') await askForPermission()
  await refreshPermission()
}
