import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { populate } from '@adoption/backend/__tests__/support/community'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { chromium } from '@playwright/test'
import { launchOptions, phone } from '../browser'
import { storeAsOnPhone } from './phone-only'
import { visitAsGuest, visitAsMember } from './visit'

/** The app saves at most once a second. */
const SAVED_WITHIN_MS = 2500

const { version } = JSON.parse(readFileSync('package.json', 'utf8'))
const file = join(import.meta.dirname, `../../fixtures/devices-${version}.json`)
if (existsSync(file)) {
  console.error(`Version ${version} is already recorded, in ${file}`)
  process.exit(1)
}

const server = await startTestServer({ standIn: { animals: 12 } })
const browser = await chromium.launch(launchOptions)
try {
  const page = await browser.newPage({ ...phone, baseURL: server.url })
  async function stored() {
    await page.waitForTimeout(SAVED_WITHIN_MS)
    return page.evaluate(() => Object.fromEntries(Object.entries(localStorage).sort()))
  }

  const { author, animals, post } = await populate(server)
  await visitAsGuest(page, server)
  const guest = await stored()

  await visitAsMember(page, server, { email: 'feed1@example.com', closing: animals[2] })
  const drafts = [
    { photo: { uri: 'file:///cache/photo.jpg', onServer: false } },
    { photo: { uri: post.imageUrls[0], onServer: true }, editedId: post.id },
  ].map(({ photo, editedId }) => ({
    slot: { memberId: author.id, editedId },
    draft: { photos: [photo], text: '쓰다 만 이야기', linkedNoticeNo: animals[0].noticeNo },
  }))
  await storeAsOnPhone(page, drafts)

  const recording = { recordedAt: new Date(), drafts, guest, member: await stored() }
  writeFileSync(file, `${JSON.stringify(recording, null, 2)}\n`, { flag: 'wx' })
  console.log(`Recorded ${file}`)
} finally {
  await browser.close()
  await server.close()
}
