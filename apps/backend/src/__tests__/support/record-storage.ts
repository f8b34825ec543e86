import { createWriteStream, existsSync } from 'node:fs'
import { copyFile, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { constants, createBrotliCompress } from 'node:zlib'
import { pack } from 'tar-stream'
import { version } from '../../../../../package.json'
import { populate } from './community'
import { joinFeed } from './feed'
import { OPERATOR_TOKEN, startTestServer } from './server'
import { wishlistOf } from './wishlist'

const OPENAPI_FILE = new URL('../../../../../docs/openapi.json', import.meta.url)
const MEMBER_PATHS = [
  '/me',
  '/wishlist',
  '/notes',
  '/blocks',
  '/subscriptions',
  '/notifications',
  '/posts',
]

async function saveFolder(folder, file) {
  const archive = pack()
  for (const name of await readdir(folder, { recursive: true })) {
    const path = join(folder, name)
    // PostgreSQL needs its empty folders too.
    if ((await stat(path)).isDirectory()) archive.entry({ name, type: 'directory' }, '')
    else archive.entry({ name }, await readFile(path))
  }
  archive.finalize()
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 }
  await pipeline(archive, createBrotliCompress({ params }), createWriteStream(file))
}

const release = join(import.meta.dirname, '../releases', version)
if (existsSync(release)) {
  console.error(`Release ${version} is already recorded. Raise the version in package.json first.`)
  process.exit(1)
}
const server = await startTestServer({ standIn: { animals: 20 }, postgresUrl: null })
const { author, animals, post } = await populate(server)
await wishlistOf(server, author).note(animals[0], { texts: ['기침을 물어보기'], step: 'called' })
await author.call('POST', '/subscriptions', {
  filter: { kind: 'dog', size: ['tiny'], q: '말티즈' },
})
await author.call('PUT', `/blocks/${(await joinFeed(server, { nickname: 'Kim' })).id}`)

const answers = {}
const animalPath = `/animals/${encodeURIComponent(animals[1].noticeNo)}`
for (const path of [...MEMBER_PATHS, `/posts/${post.id}/comments`, animalPath]) {
  answers[path] = (await author.call('GET', path)).body
}
const expected = { now: new Date(), token: author.token, photo: post.imageUrls[0], answers }
await mkdir(release)
await copyFile(OPENAPI_FILE, join(release, 'openapi.json'))
await writeFile(join(release, 'expected.json'), JSON.stringify(expected))

const backup = await server.call('GET', '/operator/backup', { token: OPERATOR_TOKEN })
await writeFile(join(release, 'backup.tar.gz'), backup.body)
await server.stop()
await saveFolder(server.settings.DATA_DIR, join(release, 'data.tar.br'))
await server.close()
console.log(`Recorded ${release}`)
