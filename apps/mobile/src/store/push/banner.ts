import { create } from 'zustand'
import type { Push } from '@/lib/push/types'

/** The push that the open app is showing. */
export const useBanner = create<Push | null>(() => null)

export const showBanner = (push: Push) => useBanner.setState(push, true)
export const hideBanner = () => useBanner.setState(null, true)
