import { LRUCache } from 'lru-cache'
import { crc32, gzipSync } from 'node:zlib'

/** A JSON body that is ready to send. */
export interface Answer {
  json: Buffer
  etag: string
  gzipped: () => Buffer
  /** The animals in it. */
  noticeNos: string[]
}

/** An allowance for the compressed copy, which is made only when a client asks for it. */
const SIZE_FACTOR = 1.25
const OVERHEAD_BYTES = 2000

export function answerOf(json: Buffer, noticeNos: string[] = []): Answer {
  let gzipped: Buffer | undefined
  return {
    json,
    etag: `W/"${json.length}-${crc32(json)}"`,
    // Copied, since zlib's result is a view that keeps a 16 kB block alive.
    gzipped: () => (gzipped ??= Buffer.from(gzipSync(json))),
    noticeNos,
  }
}

export function createAnswerCache(megabytes: number) {
  const maxSize = Math.floor(megabytes * 2 ** 20)
  const sizeCalculation = ({ json }: Answer, key: string) =>
    Math.ceil(json.length * SIZE_FACTOR) + key.length + OVERHEAD_BYTES
  const cache = maxSize > 0 ? new LRUCache<string, Answer>({ maxSize, sizeCalculation }) : undefined
  let drops = 0

  return {
    ready: (key: string) => cache?.get(key),

    async get(key: string, build: () => Promise<Answer>) {
      const cached = cache?.get(key)
      if (cached) return cached
      const dropsBefore = drops
      const answer = await build()
      if (drops === dropsBefore) cache?.set(key, answer)
      return answer
    },
    /** Drops the answers that hold this animal, or all of them. */
    drop(noticeNo?: string) {
      drops++
      if (noticeNo === undefined) return cache?.clear()
      for (const [key, { noticeNos }] of [...(cache?.entries() ?? [])]) {
        if (noticeNos.includes(noticeNo)) cache?.delete(key)
      }
    },
  }
}
