import { api, type Freshness } from '@adoption/shared'
import { create } from 'zustand'
import { request } from '@/lib/network/api'

/** The latest check's answer. Whatever shows animals hears each one, and catches up if it is behind. */
export const useFreshness = create<Freshness | null>(() => null)

let checking: Promise<Freshness> | undefined

async function ask() {
  const freshness = await request(api.getFreshness, {})
  useFreshness.setState(freshness, true)
  return freshness
}

export const checkFreshness = () => (checking ??= ask().finally(() => (checking = undefined)))

/** For callers with nobody to tell of a failure. The next check makes up for it. */
export const checkQuietly = () => void checkFreshness().catch(() => {})

export const knownFreshness = async () => useFreshness.getState() ?? checkFreshness()

/** An answer that tells of another sync brings the next check forward. */
export function noticeSync(syncedAt: string | null) {
  if (syncedAt !== useFreshness.getState()?.syncedAt) checkQuietly()
}
