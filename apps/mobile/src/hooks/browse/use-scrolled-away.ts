import { useCallback, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

// Further apart than the title is high, since hiding it moves the list.
const AWAY_FROM = 160
const BACK_FROM = 16

/** Whether a list has left its top, and the handler that tells. */
export function useScrolledAway() {
  const [away, setAway] = useState(false)
  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { y } = nativeEvent.contentOffset
    if (y > AWAY_FROM || y < BACK_FROM) setAway(y > AWAY_FROM)
  }, [])
  return [away, onScroll] as const
}
