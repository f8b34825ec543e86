import PQueue from 'p-queue'

/** Over HTTP/1.1 a browser has six connections to a server. Two are left for the app's calls. */
const HTTP1_DOWNLOADS = 4
const RANK = { low: 0, normal: 1, high: 2 }

const [page] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
const multiplexed = ['h2', 'h3'].includes(page?.nextHopProtocol ?? '')
const queue = new PQueue({ concurrency: multiplexed ? Infinity : HTTP1_DOWNLOADS })

const load = (url: string, signal: AbortSignal) =>
  new Promise((resolve, reject) => {
    const image = new Image()
    image.onload = resolve
    image.onerror = reject
    image.src = url
    // An image that is merely let go keeps its connection.
    signal.addEventListener('abort', () => image.removeAttribute('src'))
  })

const isStored = (url: string) =>
  fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
    ({ ok }) => ok,
    () => false
  )

/** Brings a photo into the browser's cache, in its turn. One that is there needs no turn. */
export async function downloadPhoto(url: string, priority: keyof typeof RANK, signal: AbortSignal) {
  const mustWait = queue.pending >= queue.concurrency
  if (mustWait && (await isStored(url))) return
  await queue.add(() => load(url, signal), { priority: RANK[priority], signal })
}
