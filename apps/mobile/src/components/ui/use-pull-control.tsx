import { useState } from 'react'
import { retryPhotos } from '@/store/gallery/pulls'
import { PullControl } from './PullControl'

/** A scroll view's `refreshControl`, whose spinner turns until `onPull` settles. */
export function usePullControl(onPull: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)

  function refresh() {
    setRefreshing(true)
    retryPhotos()
    void onPull().finally(() => setRefreshing(false))
  }

  return <PullControl refreshing={refreshing} onRefresh={refresh} />
}
