import PQueue from 'p-queue'
import { afterPaint } from '@/lib/platform/after-paint'
import { loadedUrls } from './substitutes'

/** Over HTTP/1.1 a browser has six connections to a server. Two are left for the app's calls. */
const HTTP1_DOWNLOADS = 4
/** Asking the cache takes time too, so only a photo that has waited this long does. */
const PATIENCE_MS = 200
const RANK = { low: 0, normal: 1, high: 2 }

const [page] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
const multiplexed = ['h2', 'h3'].includes(page?.nextHopProtocol ?? '')
const queue = new PQueue({ concurrency: multiplexed ? Infinity : HTTP1_DOWNLOADS })

const isStored = (url: string) =>
  fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
    ({ ok }) => ok,
    () => false
  )

/** Gives an image its source in its turn, or sooner if that is cached. Returns how to stop. */
export function loadInTurn(
  image: HTMLImageElement,
  url: string,
  priority: keyof typeof RANK = 'normal'
) {
  const place = new AbortController()
  const { signal } = place
  const isWaiting = () => !signal.aborted && !image.src

  const load = () =>
    new Promise(resolve => {
      for (const end of ['load', 'error']) image.addEventListener(end, resolve)
      image.src = url
    })

  async function skipIfStored() {
    if (!isWaiting() || !(await isStored(url)) || !isWaiting()) return
    place.abort()
    image.src = url
  }

  function join() {
    // It rejects only when the place is given up.
    queue.add(load, { priority: RANK[priority], signal }).catch(() => {})
    setTimeout(() => void skipIfStored(), PATIENCE_MS)
  }

  if (loadedUrls.has(url)) image.src = url
  else afterPaint(join)

  return () => {
    place.abort()
    // An image that is merely let go keeps its connection.
    if (!image.complete) image.removeAttribute('src')
  }
}
