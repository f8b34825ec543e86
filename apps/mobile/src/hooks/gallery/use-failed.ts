import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { onOnlineChange } from '@/lib/network/connection'
import { onPhotoRetry } from '@/store/gallery/pulls'

/**
 * The addresses that did not load. They all get another try on a pull to refresh, when the connection
 * or the screen returns, and once a recycled row has had another `owner`.
 */
export function useFailed(owner?: string) {
  const [failed, setFailed] = useState<string[]>([])
  const navigation = use(NavigationContext)
  const anyFailed = failed.length > 0

  useEffect(() => {
    if (!anyFailed) return
    const retryAll = () => setFailed([])
    const stops = [
      onPhotoRetry(retryAll),
      onOnlineChange(online => online && retryAll()),
      navigation?.addListener('focus', retryAll),
    ]
    return () => {
      stops.forEach(stop => stop?.())
      retryAll()
    }
  }, [anyFailed, navigation, owner])

  return {
    has: (address: string) => failed.includes(address),
    add: (address: string) => setFailed(others => [...others, address]),
    retry: (address: string) => setFailed(all => all.filter(other => other !== address)),
  }
}
