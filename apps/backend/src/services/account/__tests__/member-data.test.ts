import { languages } from '@adoption/shared'
import { translator } from '@adoption/shared/i18n/server'
import { getTableName } from 'drizzle-orm'
import escapeHtml from 'escape-html'
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest'
import { populate } from '../../../__tests__/support/community'
import { joinMany } from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'
import { socialSteps } from '../../../__tests__/support/social'
import { memberData, memberDataKinds } from '../member-data'
import { digestOf } from '../secrets'

let server, community
beforeAll(async () => {
  server = await startTestServer()
  community = await populate(server)
})
afterAll(() => server.close())

const query = async (...statement) =>
  (await server.services.context.database.executeSql(...statement)).rows
const names = async (...statement) => (await query(...statement)).map(({ name }) => name).sort()
const exportOf = async ({ token }) => (await server.call('GET', '/me/export', { token })).body.data
const covered = Object.values(memberData).map(({ table }) => getTableName(table))

/** What the database itself says is missing, following its foreign keys from `users` to any depth. */
async function gaps() {
  const theirs = `with recursive theirs (id) as (
    select 'users'::regclass::oid
    union select conrelid from pg_constraint join theirs on confrelid = id)`
  return {
    needsAnEntryInMemberData: await names(
      `${theirs} select id::regclass::text as name from theirs where id::regclass::text <> all($1)`,
      [covered]
    ),
    // An upload without an owner is discarded: its row goes once its files have.
    needsACascadingKey: await names(`${theirs}
      select id::regclass::text as name from theirs
      where id not in ('users'::regclass, 'uploads'::regclass) and not exists (
        select from pg_constraint
        where conrelid = id and confdeltype = 'c' and confrelid in (table theirs))
      union select conrelid::regclass::text from pg_constraint
      where confrelid in (table theirs) and confdeltype in ('a', 'r')`),
    namesAMemberWithoutAKey: await names(`
      select relname || '.' || attname as name
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attname ~ '(user|member|author|owner|reporter)_id$' and not exists (
          select from pg_constraint
          where contype = 'f' and conrelid = attrelid and attnum = any(conkey))`),
  }
}

it('covers every table that refers to a member', async () => {
  expect(await gaps()).toEqual({
    needsAnEntryInMemberData: [],
    needsACascadingKey: [],
    namesAMemberWithoutAKey: [],
  })
})

it('would notice a new table, however it refers to a member', async () => {
  await query('create table diaries (user_id text references users on delete cascade)')
  await query('create table pins (post_id uuid references posts)')
  await query('create table visits (member_id text)')
  onTestFinished(() => query('drop table diaries, pins, visits'))
  expect(await gaps()).toEqual({
    needsAnEntryInMemberData: ['diaries', 'pins'],
    needsACascadingKey: ['pins'],
    namesAMemberWithoutAKey: ['visits.member_id'],
  })
})

it.each(languages)('has a line for each kind on the privacy page in %s', async language => {
  const lines = translator(language)('account.memberData', {
    returnObjects: true,
    sessionDays: 180,
  })
  expect(Object.keys(lines).sort()).toEqual([...memberDataKinds].sort())
  const page = String((await server.call('GET', `/privacy?lang=${language}`)).body)
  for (const line of Object.values(lines)) expect(page).toContain(escapeHtml(line))
})

it("exports what is the member's, and nothing of anyone else", async () => {
  const { author, reader, animals, post, comment } = community
  const [mine, theirs] = [await exportOf(author), await exportOf(reader)]
  expect(Object.keys(mine)).toEqual(memberDataKinds)
  expect(mine).toMatchObject({
    account: [{ id: author.id, nickname: '보리엄마', email: expect.stringContaining('@') }],
    devices: [{ token: 'device-token', platform: 'ios' }],
    posts: [{ id: post.id, text: post.text }],
    photos: [{ url: server.url + post.imageUrls[0] }],
    comments: [],
  })
  const noticeNos = rows => rows.map(({ noticeNo }) => noticeNo).sort()
  expect(noticeNos(mine.wishlist)).toEqual(noticeNos(animals))
  await expect
    .poll(async () => JSON.stringify((await exportOf(author)).notifications), { timeout: 10_000 })
    .toContain(animals[1].noticeNo)
  expect(theirs).toMatchObject({
    devices: [],
    comments: [{ id: comment.id, text: comment.text }],
    likes: [{ postId: post.id }],
    reports: [{ postId: post.id, reason: 'spam' }],
  })
  expect(JSON.stringify(mine)).not.toContain(reader.id)
  expect(JSON.stringify(theirs)).not.toContain(author.id)
})

it('exports no secret', async () => {
  const member = await socialSteps(server).signInWith('apple', { subject: '1' })
  await server.call('PATCH', '/alert-prefs', { ...member, body: { interestedAlerts: false } })
  const data = await exportOf(member)
  expect(data.socialAccounts).toEqual([{ userId: member.user.id, provider: 'apple', subject: '1' }])
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`token"|${digestOf(member.token)}`, 'i'))
})

it("gives a working address for a hidden post's photo", async () => {
  const [author, ...reporters] = await joinMany(server, 4)
  const post = await author.post()
  for (const reporter of reporters) await reporter.report(post)
  const [{ url }] = (await exportOf(author)).photos
  expect(url).not.toContain(post.imageUrls[0])
  expect((await fetch(url)).status).toBe(200)
})

it('deletes every kind with the account', async () => {
  const { db } = server.services.context
  for (const member of [community.reader, community.author]) {
    expect((await member.call('DELETE', '/me')).status).toBe(204)
    for (const [kind, { table, of }] of Object.entries(memberData)) {
      expect(await db.$count(table, of(member.id)), kind).toBe(0)
    }
  }
})
