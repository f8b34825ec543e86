import { useEffect, useState } from 'react'

const STEP_MS = 200
/** At its top FlashList draws twice this far ahead, which is about one row of cards. */
const STEP = 160
const FULL = 3 * STEP

/** How far a list draws beyond its view. It grows by steps, so the rows in view and their photos come first. */
export function useDrawDistance() {
  const [distance, setDistance] = useState(0)
  useEffect(() => {
    if (distance === FULL) return
    const timer = setTimeout(() => setDistance(distance + STEP), STEP_MS)
    return () => clearTimeout(timer)
  }, [distance])
  return distance
}
