import { useEffect, useState, type ComponentType } from 'react'
import { useOnline } from '@/hooks/network/use-online'
import { ApiFailure } from '@/lib/network/api'
import { afterPaint } from '@/lib/platform/after-paint'
import { ErrorMessage } from './ErrorMessage'

interface Retry {
  readonly onRetry: () => void
}

const loaders: (() => Promise<unknown>)[] = []

function Unreachable({ onRetry }: Retry) {
  return <ErrorMessage error={new ApiFailure('unreachable')} onRetry={onRetry} />
}

/**
 * A component whose code the web build fetches after the first screen is up. `React.lazy` would keep
 * a failed fetch for ever, and suspend even where the code has already arrived.
 */
export function onDemand<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  Failed: ComponentType<NoInfer<Props> & Retry> = Unreachable
) {
  const loaded: { Component?: ComponentType<Props> } = {}
  async function load() {
    loaded.Component = await importComponent()
  }
  loaders.push(load)

  return function OnDemand(props: Props) {
    const [state, setState] = useState(loaded.Component ? 'ready' : 'loading')
    useEffect(() => {
      if (state !== 'loading') return
      load().then(
        () => setState('ready'),
        () => setState('failed')
      )
    }, [state])

    if (state === 'failed') return <Failed {...props} onRetry={() => setState('loading')} />
    return state === 'ready' && loaded.Component ? <loaded.Component {...props} /> : null
  }
}

/** In turn, since what one loads may add another, as Detail does with its map. */
async function loadAll() {
  for (const load of loaders) await load()
}

/** Loads them all once the first screen is drawn, so that they open at once and after going offline. */
export function usePreload() {
  const online = useOnline()
  useEffect(() => afterPaint(() => void loadAll().catch(() => {})), [online])
}
