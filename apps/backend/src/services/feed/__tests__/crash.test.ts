import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect, onTestFinished, test } from 'vitest'
import {
  inFeed,
  joinFeed,
  mediaFiles,
  readPages,
  tickingClock,
} from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'

const WRITERS = 4

/** Keeps several posts on their way, and kills the server as the last wanted one is answered. */
async function postUntilKilled(doomed, member, wanted) {
  const author = inFeed(doomed, member)
  const sent = []
  const acknowledged = []
  let killed
  async function write() {
    for (;;) {
      const imageUrls = [await author.upload(), await author.upload()]
      const fields = { id: randomUUID(), imageUrls }
      sent.push(fields)
      if (acknowledged.push(await author.post(fields)) === wanted) killed = doomed.kill('SIGKILL')
    }
  }
  await Promise.allSettled(Array.from({ length: WRITERS }, write))
  expect(await killed).toEqual([null, 'SIGKILL'])
  return { sent, acknowledged }
}

test('kill -9 while posting loses nothing acknowledged, and leaves no half of anything', async () => {
  const clock = tickingClock()
  const server = await startTestServer({ now: clock.now, synced: false })
  onTestFinished(() => server.close())
  const author = await joinFeed(server)
  await server.stop()
  const rounds = []
  for (const wanted of [1, 6]) {
    rounds.push(await postUntilKilled(await server.spawnAnother(), author, wanted))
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
