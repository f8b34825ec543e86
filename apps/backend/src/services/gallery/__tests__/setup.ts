import { readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeAll } from 'vitest'
import { addAnimalWith, startPhotoHost } from '../../../__tests__/support/photo-host'
import { startTestServer } from '../../../__tests__/support/server'

/** One server for the file, which lists `host` as its only photo origin and has a clock to move. */
export function withPhotoServer(env) {
  let ahead = 0
  const world = {
    advance: milliseconds => (ahead += milliseconds),
    get: path => world.server.call('GET', path),
    folder: () => join(world.server.settings.DATA_DIR, 'photo-cache'),
    async bytesOnDisk() {
      const names = await readdir(world.folder())
      const files = await Promise.all(names.map(name => stat(join(world.folder(), name))))
      return files.reduce((sum, { size }) => sum + size, 0)
    },
    /** Gives the file's address at the host, its animal, and its path on the server. */
    async addPhoto(file, name) {
      const source = world.host.put(file, name)
      const animal = await addAnimalWith(world.server, [source])
      return { source, animal, path: animal.imageUrls[0] }
    },
  }
  beforeAll(async () => {
    world.host = await startPhotoHost()
    world.server = await startTestServer({
      standIn: { animals: 0 },
      env: { PROVIDER_PHOTO_ORIGINS: world.host.url, ...env },
      now: () => new Date(Date.now() + ahead),
    })
  })
  afterAll(async () => {
    await world.server.close()
    world.host.close()
  })
  return world
}
