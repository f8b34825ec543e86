import { cp, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { submitCode } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { nextAddress, socialSteps } from '../../../__tests__/support/social'
import { createStorage } from '../../../__tests__/support/storage'
import { migrationsFolder } from '../../../lib/paths'
import { digestOf } from '../secrets'

let storage, server

/** The recorded data of 0.1.0 has no social account, and no sign-in that is under way. */
const rowsOfFirstRelease = `
  insert into users (id) values ('k'), ('g'), ('a'), ('unused'), ('own');
  insert into sessions (id, user_id, token, expires_at) values ('s', 'a', 't', now());
  insert into social_links (id, user_id, issuer, subject) values
    ('1', 'k', 'https://kauth.kakao.com', '7'),
    ('2', 'g', 'https://accounts.google.com', '7'),
    ('3', 'unused', 'https://account.apple.com', '7'),
    ('4', 'a', 'https://appleid.apple.com', '7'),
    ('5', 'own', 'https://sso.pineapple.example', '8');
  insert into verifications (id, identifier, value, expires_at) values
    ('1', '${digestOf('sign-in-otp-mina@example.com')}', '${digestOf('123456')}:4', now() + '5 min'),
    ('2', '${digestOf('social-abc')}',
      '{"provider":"kakao","returnUrl":"adoption://sign-in","nonce":"n","codeVerifier":"v"}',
      now() + '5 min')`

beforeAll(async () => {
  storage = await createStorage(process.env.TEST_DATABASE_URL)
  const released = join(storage.settings.DATA_DIR, 'migrations')
  const journal = join(released, 'meta/_journal.json')
  await cp(migrationsFolder, released, { recursive: true })
  const { entries } = JSON.parse(await readFile(journal))
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, 2) }))

  const db = drizzle(storage.settings.DATABASE_URL)
  await migrate(db, { migrationsFolder: released })
  await db.$client.query(rowsOfFirstRelease)
  await db.$client.end()
  server = await startTestServer({ env: storage.settings, synced: false })
})
afterAll(async () => {
  await server.close()
  await storage.remove()
})

const idOf = async (provider, subject) =>
  (await socialSteps(server).signInWith(provider, { subject })).user.id

it("opens the social accounts of 0.1.0 by their provider's name, of two the one in use", async () => {
  const ids = [await idOf('kakao', '7'), await idOf('google', '7'), await idOf('apple', '7')]
  expect(ids).toEqual(['k', 'g', 'a'])
})

it('finds an account by its issuer where that names no vendor', async () => {
  await server.services.context.database.executeSql(
    `update social_links set provider = $1 where provider = 'https://sso.pineapple.example'`,
    [server.settings.GOOGLE_ISSUER]
  )
  expect(await idOf('apple', '8')).not.toBe('own')
  expect(await idOf('google', '8')).toBe('own')
  expect(await server.services.accounts.profileOf('own')).toMatchObject({ provider: 'google' })
})

it('goes on with the sign-ins that were under way', async () => {
  expect((await submitCode(server, 'mina@example.com', '123456')).status).toBe(200)
  const link = await nextAddress(`${server.url}/auth/callback/kakao?state=abc&code=1`)
  expect(link.href).toBe('adoption://sign-in?code=1')
})
