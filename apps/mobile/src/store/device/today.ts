import { localDay } from '@adoption/shared'
import { create } from 'zustand'
import { onForeground } from '@/lib/platform/on-foreground'

const MINUTE_MS = 60_000

/** The one clock that every countdown reads. */
export const useToday = create(() => localDay(new Date()))

/** The time, to the minute. */
export const useNow = create(() => Date.now())

/**
 * Checks the date on every full minute, which is where midnight falls in any time zone, and on
 * returning to the app. One timer set for midnight would miss a changed zone or clock.
 */
export function keepTodayCurrent() {
  let timer: ReturnType<typeof setTimeout>
  function check() {
    clearTimeout(timer)
    useNow.setState(Date.now())
    useToday.setState(localDay(new Date()))
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS))
  }
  check()
  const stopListening = onForeground(check)
  return () => {
    clearTimeout(timer)
    stopListening()
  }
}
