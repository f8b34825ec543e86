import { useEffect, useEffectEvent } from 'react'

let open = 0
let tidying: ReturnType<typeof setTimeout> | undefined

const entries = (state: unknown = history.state) =>
  (state as { sheets?: number } | null)?.sheets ?? 0

/** Each open sheet has an entry of its own in the history, at the same address. */
export function useBackCloses(close: () => void) {
  const onBack = useEffectEvent(close)
  useEffect(() => {
    const depth = ++open
    if (entries() < depth) history.pushState({ ...history.state, sheets: depth }, '')
    function hear({ state }: PopStateEvent) {
      if (entries(state) < depth) onBack()
      // The navigator has just put its own state in place of this entry's.
      else history.replaceState(state, '')
    }
    addEventListener('popstate', hear)
    return () => {
      open--
      removeEventListener('popstate', hear)
      // Not at once, since the tap that closed it may also open a screen or another sheet.
      clearTimeout(tidying)
      tidying = setTimeout(() => entries() > open && history.go(open - entries()))
    }
  }, [])
}
