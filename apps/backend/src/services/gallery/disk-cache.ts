import { randomUUID } from 'node:crypto'
import { mkdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Context } from '../context'
import { trimFolder } from './trim'

export interface CachedFile {
  bytes: Buffer
  /** The file expires by this time, which is kept as its modification time. */
  fetchedAt: Date
}

interface Options extends Pick<Context, 'log' | 'now'> {
  folder: string
  maxBytes: number
  lifetimeMs: number
}

/** The folder is trimmed to this share of its limit, which leaves room for five servers' writes. */
const TRIMMED_SHARE = 0.9
/** A server trims whenever it has written this share of the limit. */
const WRITTEN_SHARE = 0.02

/**
 * Files up to a total size, the least recently used going first. All that is known of them is in the
 * folder, so servers share both the files and the limit. A failing disk is only a miss.
 */
export function openDiskCache({ folder, maxBytes, lifetimeMs, log, now }: Options) {
  const warn = (err: unknown) => log.warn({ err }, 'The photo cache could not use its folder')
  const isExpired = (fetchedAt: Date) => +now() - +fetchedAt >= lifetimeMs
  /** The files whose use has been marked since the last trim. Once is enough. */
  const marked = new Set<string>()
  let written = 0

  async function sweep() {
    marked.clear()
    written = 0
    await trimFolder(folder, maxBytes * TRIMMED_SHARE, isExpired).catch(warn)
  }

  async function read(name: string): Promise<CachedFile | undefined> {
    const path = join(folder, name)
    const [bytes, { mtime: fetchedAt }] = await Promise.all([readFile(path), stat(path)])
    // A power cut can leave a renamed file empty.
    if (bytes.length === 0 || isExpired(fetchedAt)) return undefined
    // Most systems do not keep the time of access by themselves.
    if (!marked.has(name)) await utimes(path, now(), fetchedAt).catch(() => {})
    marked.add(name)
    return { bytes, fetchedAt }
  }

  async function write(name: string, { bytes, fetchedAt }: CachedFile) {
    const draft = join(folder, `${randomUUID()}.part`)
    try {
      await mkdir(folder, { recursive: true })
      await writeFile(draft, bytes)
      await utimes(draft, now(), fetchedAt)
      await rename(draft, join(folder, name))
      written += bytes.length
    } catch (error) {
      warn(error)
      await rm(draft, { force: true }).catch(warn)
    }
    if (written > maxBytes * WRITTEN_SHARE) await sweep()
  }

  void sweep()

  /** Callers that ask for a missing file while it is being made all wait for that one. */
  const underWay = new Map<string, Promise<CachedFile>>()

  async function readOrMake(name: string, make: () => Promise<CachedFile>) {
    const cached = await read(name).catch(() => undefined)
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
