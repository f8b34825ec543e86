const MAX_BYTES = 15 * 2 ** 20
const MAX_REDIRECTS = 3
const REDIRECTS = [301, 302, 303, 307, 308]
const GONE = [404, 410]

/** The host has no such photo. Any other failure of a download is the host's or the network's. */
export class DeadPhotoError extends Error {}

/** The address to ask, which is always on a listed origin. */
export function listedUrl(address: string, origins: string[], base?: URL) {
  const url = URL.parse(address, base?.href)
  if (!url || url.username || url.password) throw new DeadPhotoError('Its address is malformed')
  // The provider gives http addresses for a host that serves the same files over https.
  if (url.protocol === 'http:' && !origins.includes(url.origin)) url.protocol = 'https:'
  if (!origins.includes(url.origin)) {
    throw new DeadPhotoError(`Its host ${url.host} is not in PROVIDER_PHOTO_ORIGINS`)
  }
  // RFC 3986 allows no brackets in a path, yet URL leaves them as they are.
  url.pathname = url.pathname.replace(/[[\]]/g, encodeURIComponent)
  return url
}

async function readBody(body: AsyncIterable<Uint8Array>) {
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of body) {
    size += chunk.length
    if (size > MAX_BYTES) throw new DeadPhotoError(`It is over ${MAX_BYTES / 2 ** 20} MB`)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

export async function download(source: string, origins: string[], signal: AbortSignal) {
  let url = listedUrl(source, origins)
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const { status, headers, body } = await fetch(url, { redirect: 'manual', signal })
    if (status === 200 && body) return readBody(body)
    await body?.cancel()
    const location = headers.get('location')
    if (!location || !REDIRECTS.includes(status)) {
      throw new (GONE.includes(status) ? DeadPhotoError : Error)(`Its host answered ${status}`)
    }
    url = listedUrl(location, origins, url)
  }
  throw new DeadPhotoError(`It redirects more than ${MAX_REDIRECTS} times`)
}
