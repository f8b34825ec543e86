import { createReadStream } from 'node:fs'
import type { Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createGunzip } from 'node:zlib'
import { extract } from 'tar-stream'
import { BATCH_ENTRY, MANIFEST, manifestSchema, UPLOAD_ENTRY } from './layout'

export async function* entriesOf(file: string) {
  const archive = extract()
  const reading = pipeline(createReadStream(file), createGunzip(), archive as unknown as Writable)
  // A failure also ends the loop below, which then throws it.
  reading.catch(() => {})
  for await (const entry of archive) {
    yield { name: entry.header.name, content: await buffer(entry as AsyncIterable<Buffer>) }
  }
  await reading
}

/** Reads the whole file, so that a cut or damaged one is refused before anything changes. */
export async function inspect(file: string) {
  try {
    const uploads = new Set<string>()
    let manifest
    for await (const { name, content } of entriesOf(file)) {
      if (name === MANIFEST) manifest = manifestSchema.parse(JSON.parse(content.toString()))
      else if (UPLOAD_ENTRY.test(name)) uploads.add(name)
      else if (!BATCH_ENTRY.test(name)) throw new Error(`it holds ${JSON.stringify(name)}`)
    }
    if (!manifest) throw new Error('it has no manifest')
    return { manifest, uploads }
  } catch (error) {
    throw new Error(`Could not read ${file} as a backup: ${(error as Error).message}`)
  }
}
