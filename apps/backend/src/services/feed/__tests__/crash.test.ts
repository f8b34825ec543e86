import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { expect, onTestFinished, test } from 'vitest'
import {
  inFeed,
  joinFeed,
  mediaFiles,
  readPages,
  tickingClock,
} from '../../../__tests__/support/feed'
import { killWhile } from '../../../__tests__/support/kill'
import { startTestServer } from '../../../__tests__/support/server'

const WRITERS = 4

function countHalfWritten({ settings }) {
  const media = join(settings.DATA_DIR, 'media')
  const uploads = readdirSync(media).flatMap(group => readdirSync(join(media, group)))
  return uploads.filter(name => name.endsWith('.draft')).length
}

/** Keeps several posts on their way, and after the wanted ones kills the server within an upload. */
async function postUntilKilled(doomed, member, wanted, leftBefore) {
  const author = inFeed(doomed, member)
  const sent = []
  const acknowledged = []
  async function write() {
    for (;;) {
      const imageUrls = [await author.upload(), await author.upload()]
      const fields = { id: randomUUID(), imageUrls }
      sent.push(fields)
      acknowledged.push(await author.post(fields))
    }
  }
  const writing = Promise.allSettled(Array.from({ length: WRITERS }, write))
  const isMidway = () => acknowledged.length >= wanted && countHalfWritten(doomed) > leftBefore
  await killWhile(doomed.child, isMidway)
  await writing
  const left = countHalfWritten(doomed)
  expect(left).toBeGreaterThan(leftBefore)
  return { sent, acknowledged, left }
}

test('kill -9 while posting loses nothing acknowledged, and leaves no half of anything', async () => {
  const clock = tickingClock()
  const server = await startTestServer({ now: clock.now, synced: false })
  onTestFinished(() => server.close())
  const author = await joinFeed(server)
  await server.stop()
  const rounds = []
  for (const wanted of [1, 6]) {
    const doomed = await server.spawnAnother()
    rounds.push(await postUntilKilled(doomed, author, wanted, rounds.at(-1)?.left ?? 0))
  }
  await server.restart()
  const feed = () => readPages(server.call, '/posts', 100)

  expect(await feed()).toEqual(expect.arrayContaining(rounds.flatMap(round => round.acknowledged)))

  // The app sends again what got no answer, with the uploads that did get one.
  const sent = rounds.flatMap(round => round.sent)
  for (const fields of sent) expect(await author.post(fields)).toMatchObject(fields)
  expect(await feed()).toHaveLength(sent.length)

  clock.skipHours(25)
  await server.services.feed.uploads.sweep()
  const urls = sent.flatMap(({ imageUrls }) => imageUrls)
  expect(await mediaFiles(server)).toHaveLength(3 * urls.length)
  for (const url of urls) {
    expect(await sharp((await server.call('GET', url)).body).metadata()).toMatchObject({
      width: 64,
    })
  }
}, 180_000)
