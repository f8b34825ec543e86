import { toQueryString } from '@adoption/shared'
import { useEffect, useState } from 'react'
import { useOnline } from '@/hooks/network/use-online'
import { afterPaint } from '@/lib/platform/after-paint'
import { loadSearchReader } from '@/store/animal/search-reader'
import type { Entry } from '@/store/animal/storage/format'
import { restoreRest } from '@/store/animal/storage/restore'
import { keepSaving } from '@/store/animal/storage/save'
import { useSavedSearch } from '@/store/browse/saved-search'
import { wishlist } from '@/store/wishlist'
import { followHearted } from '@/store/wishlist/animals'

const LOAD_READER_AFTER_MS = 1500

/** Nothing is saved until the hearts are known, or their animals could be dropped. */
function needs() {
  const { loaded, hearts } = wishlist.store.getState()
  const home = toQueryString(useSavedSearch.getState().filter)
  return loaded ? { hearted: hearts.keys(), home } : undefined
}

/** Mounted with the first screen, for the work that can wait until that is drawn. */
export function AnimalEffects() {
  const [stored, setStored] = useState<Map<string, Entry>>()
  const online = useOnline()

  useEffect(() => afterPaint(() => void restoreRest().then(setStored)), [])

  useEffect(() => {
    if (!stored) return
    const { saveNow, saveSoon, stop } = keepSaving(stored, needs)
    const saveAfterTap = () => afterPaint(() => void saveNow())
    const stops = [stop, followHearted(saveAfterTap), useSavedSearch.subscribe(saveSoon)]
    return () => stops.forEach(each => each())
  }, [stored])

  // The web build has to fetch it while it still can.
  useEffect(() => {
    const load = () => void loadSearchReader().catch(() => {})
    const timer = setTimeout(load, LOAD_READER_AFTER_MS)
    return () => clearTimeout(timer)
  }, [online])

  return null
}
