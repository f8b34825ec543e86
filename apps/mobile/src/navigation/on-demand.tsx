import { useEffect, useState, type ComponentType } from 'react'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { ApiFailure } from '@/lib/network/api'

const loaders: (() => Promise<unknown>)[] = []

/**
 * A screen whose code the web build fetches after the first one is up. `React.lazy` would keep a
 * failed fetch for ever, and suspend even where the code has already arrived.
 */
export function onDemand<Props extends object>(importScreen: () => Promise<ComponentType<Props>>) {
  const loaded: { Screen?: ComponentType<Props> } = {}
  async function load() {
    loaded.Screen = await importScreen()
  }
  loaders.push(load)

  return function OnDemand(props: Props) {
    const [state, setState] = useState(loaded.Screen ? 'ready' : 'loading')
    useEffect(() => {
      if (state !== 'loading') return
      load().then(
        () => setState('ready'),
        () => setState('failed')
      )
    }, [state])

    if (state === 'failed') {
      return (
        <ErrorMessage error={new ApiFailure('unreachable')} onRetry={() => setState('loading')} />
      )
    }
    return state === 'ready' && loaded.Screen ? <loaded.Screen {...props} /> : null
  }
}

/** Fetches the other screens ahead, so that they open at once and also after going offline. */
export const preloadScreens = () => Promise.allSettled(loaders.map(load => load()))
