import { LRUCache } from 'lru-cache'
import { randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Context } from '../context'

export interface CachedFile {
  bytes: Buffer
  /** The file expires by this time, which is kept as its modification time. */
  fetchedAt: Date
}

interface Entry {
  size: number
  fetchedAt: Date
}

interface Options extends Pick<Context, 'log' | 'now'> {
  folder: string
  maxBytes: number
  lifetimeMs: number
}

/** Files up to a total size, the least recently used going first. A failing disk is only a miss. */
export async function openDiskCache({ folder, maxBytes, lifetimeMs, log, now }: Options) {
  const warn = (err: unknown) => log.warn({ err }, 'The photo cache could not use its folder')
  const remove = (name: string) => rm(join(folder, name), { force: true }).catch(warn)
  const isExpired = ({ fetchedAt }: Entry) => +now() - +fetchedAt >= lifetimeMs
  const index = new LRUCache<string, Entry>({
    maxSize: maxBytes,
    sizeCalculation: ({ size }) => Math.max(size, 1),
    dispose(_entry, name, reason) {
      if (reason === 'evict') void remove(name)
    },
  })

  async function admit(name: string, entry: Entry) {
    index.set(name, entry)
    if (!index.has(name)) await remove(name)
  }

  async function sweep() {
    for (const [name, entry] of [...index]) {
      if (!isExpired(entry)) continue
      index.delete(name)
      await remove(name)
    }
  }

  async function read(name: string): Promise<CachedFile | undefined> {
    const entry = index.get(name)
    if (!entry || isExpired(entry)) return undefined
    const bytes = await readFile(join(folder, name)).catch(() => undefined)
    // A power cut can leave a renamed file empty.
    return bytes?.length ? { bytes, fetchedAt: entry.fetchedAt } : undefined
  }

  async function write(name: string, { bytes, fetchedAt }: CachedFile) {
    const draft = `${randomUUID()}.part`
    try {
      await mkdir(folder, { recursive: true })
      await writeFile(join(folder, draft), bytes)
      await utimes(join(folder, draft), fetchedAt, fetchedAt)
      await rename(join(folder, draft), join(folder, name))
      await admit(name, { size: bytes.length, fetchedAt })
    } catch (error) {
      warn(error)
      await remove(draft)
    }
  }

  await mkdir(folder, { recursive: true })
  const found = await Promise.all(
    (await readdir(folder)).map(async name => {
      // Another server on the same folder may have just removed it.
      const file = await stat(join(folder, name)).catch(() => undefined)
      return file ? [{ name, size: file.size, fetchedAt: file.mtime }] : []
    })
  )
  for (const { name, ...entry } of found.flat().sort((a, b) => +a.fetchedAt - +b.fetchedAt)) {
    await admit(name, entry)
  }
  await sweep()

  /** Callers that ask for a missing file while it is being made all wait for that one. */
  const underWay = new Map<string, Promise<CachedFile>>()

  async function readOrMake(name: string, make: () => Promise<CachedFile>) {
    const cached = await read(name)
    if (cached) return cached
    const made = await make()
    await write(name, made)
    return made
  }

  function get(name: string, make: () => Promise<CachedFile>) {
    const file = underWay.get(name) ?? readOrMake(name, make).finally(() => underWay.delete(name))
    underWay.set(name, file)
    return file
  }

  return { get, sweep }
}
