import type { Animal } from '@adoption/shared'
import { useEffect } from 'react'
import { useShallow } from 'zustand/shallow'
import { confirmCopies } from '@/store/animal/confirm'
import { keepNewer, keysOf, useCopies } from '@/store/animal/copies'
import { useFreshness } from '@/store/animal/freshness'

/** The device's copies of these animals, fetched where it has none and kept current. */
export function useFollowed(noticeNos: string[]) {
  const joined = noticeNos.join('\0')
  useEffect(() => {
    if (!joined) return
    const confirm = () => void confirmCopies(joined.split('\0')).catch(() => {})
    confirm()
    return useFreshness.subscribe(confirm)
  }, [joined])
  return useCopies(useShallow(copies => noticeNos.map(noticeNo => copies.get(noticeNo))))
}

/** Animals that came inside another answer, such as a post, as they are by now. */
export function useCurrent(animals: Animal[]) {
  useEffect(() => keepNewer(animals), [animals])
  const copies = useFollowed(keysOf(animals))
  return animals.map((animal, at) => copies[at]?.animal ?? animal)
}
