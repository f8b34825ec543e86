import { once } from 'node:events'
import { createServer } from 'node:http'
import sharp from 'sharp'

/** Grain, so that the file has a photo's bulk. */
export const picture = (width = 1200, height = 900) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'black',
      noise: { type: 'gaussian', mean: 140, sigma: 8 },
    },
  })

export const jpeg = (width, height) => picture(width, height).jpeg().toBuffer()

export const answering = (status, headers, body) => response =>
  response.writeHead(status, headers).end(body)

/** An answer that waits for `release()`. */
export function held(bytes) {
  let release
  const released = new Promise(resolve => (release = resolve))
  return Object.assign(response => released.then(() => response.end(bytes)), { release })
}

/** A photo host on loopback. A file is bytes, or a function that writes the response. */
export async function startPhotoHost() {
  const files = new Map()
  const requests = []
  const server = createServer((request, response) => {
    requests.push(request.url)
    const file = files.get(decodeURIComponent(request.url)) ?? answering(404)
    response.setHeader('content-type', 'application/octet-stream')
    if (typeof file === 'function') file(response)
    else response.end(file)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${server.address().port}`

  return {
    url,
    /** Gives the file's address. */
    put(file, name = `${files.size}.jpg`) {
      files.set(`/${name}`, file)
      return `${url}/${name}`
    },
    replace: (address, file) => files.set(address.slice(url.length), file),
    requests,
    fetchesOf: address =>
      requests.filter(path => url + decodeURIComponent(path) === address).length,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}

export const popfiles = addresses =>
  Object.fromEntries(addresses.map((address, slot) => [`popfile${slot + 1}`, address]))

export const readAnimal = async (server, { noticeNo }) =>
  (await server.call('GET', `/animals/${encodeURIComponent(noticeNo)}`)).body

/** Adds an animal with photos at these addresses, and gives it as the API does. */
export async function addAnimalWith(server, addresses, more = {}) {
  const row = server.standIn.insertAnimal({ photos: 0, fields: popfiles(addresses), ...more })
  await server.sync()
  return readAnimal(server, row)
}

/** Makes these an animal's only photos, and gives it as the API then does. */
export async function changePhotos(server, animal, addresses) {
  server.standIn.updateAnimal(animal.noticeNo, {
    ...popfiles(Array(8).fill('')),
    ...popfiles(addresses),
  })
  await server.sync()
  return readAnimal(server, animal)
}
