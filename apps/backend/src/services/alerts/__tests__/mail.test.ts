import { addDays, koreaDay } from '@adoption/shared'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { PATIENTLY, recordPushes, subscriber } from '../../../__tests__/support/alerts'
import { startTestServer } from '../../../__tests__/support/server'

let server
let clock = new Date(`${koreaDay(new Date())}T12:00+09:00`)

/** Lets the mail worker finish, then moves on to when Korea's clocks next show this time. */
async function waitUntil(time) {
  await server.services.context.database.exclusively('mail-alerts', async () => {})
  const on = days => new Date(`${addDays(koreaDay(clock), days)}T${time}+09:00`)
  clock = on(0) < clock ? on(1) : on(0)
}

beforeAll(async () => {
  server = await startTestServer({ now: () => clock })
})
beforeEach(() => waitUntil('12:00'))
afterAll(() => server.close())

const setMail = (member, mailAlerts) => member.call('PATCH', '/alert-prefs', { mailAlerts })
const wantsMail = async member => (await member.call('GET', '/alert-prefs')).body.mailAlerts

async function reader() {
  const member = await subscriber(server, '서울특별시')
  await setMail(member, true)
  return member
}

const lettersTo = ({ email }) =>
  server.standIn.mailbox.messages.filter(
    ({ to, headers }) => to === email && headers['list-unsubscribe']
  )

async function latestOf(count, member) {
  await expect.poll(() => lettersTo(member), PATIENTLY).toHaveLength(count)
  return lettersTo(member)[0]
}

async function admit(count = 1, animal = {}) {
  const rows = Array.from({ length: count }, () => server.standIn.insertAnimal(animal))
  await server.sync('recent')
  return rows.map(({ noticeNo }) => noticeNo).sort()
}

const numbersIn = ({ text }) => text.match(/^서울-.+$/gm).sort()

test('mail is off until it is asked for, and then one sync is one message', async () => {
  const [member, silent] = [
    await subscriber(server, '서울특별시'),
    await subscriber(server, '서울특별시'),
  ]
  await admit()
  expect((await setMail(member, true)).body).toMatchObject({
    mailAlerts: true,
    interestedAlerts: true,
  })

  const first = await admit(3, { breed: '푸들' })
  const letter = await latestOf(1, member)
  expect(letter.subject).toMatch(/^3 new alerts: .*Poodle/)
  expect(numbersIn(letter)).toEqual(first)
  expect(letter.text).toContain(server.url + (await member.inbox())[0].animal.sharePath)

  await member.call('PATCH', '/me', { language: 'ko' })
  const second = await admit(1, { breed: '푸들' })
  expect(numbersIn(await latestOf(2, member))).toEqual(second)
  expect(lettersTo(member)[0].subject).toMatch(/^새 알림: .*푸들/)
  expect(lettersTo(silent)).toEqual([])
})

test("the night's syncs wait for the morning, and come as one message of what is unread", async () => {
  const member = await reader()
  await waitUntil('20:00')
  const evening = await admit()
  await admit()
  await member.call('POST', `/notifications/${(await member.inbox())[0].id}/read`)
  await waitUntil('08:59')
  const dawn = await admit()
  expect(lettersTo(member)).toEqual([])

  await waitUntil('09:00')
  await admit(0)
  expect(numbersIn(await latestOf(1, member))).toEqual([...evening, ...dawn].sort())
})

test('a long message leads with the wishlist, and leaves the rest to the inbox', async () => {
  const [noticeNo] = await admit()
  const member = await reader()
  await member.heart({ noticeNo })
  await waitUntil('23:00')
  server.standIn.setStatus(noticeNo, 'adopted')
  await admit(0)
  await waitUntil('09:00')
  await admit(24)

  const letter = await latestOf(1, member)
  expect(letter.subject).toMatch(/^25 new alerts: Adopted: /)
  expect(numbersIn(letter)).toHaveLength(20)
  expect(letter.text).toContain('And 5 more')
})

test('one POST with no sign-in unsubscribes, and opening the link does not', async () => {
  const [member, other] = [await reader(), await reader()]
  await admit()
  const { headers, text } = await latestOf(1, member)
  const link = headers['list-unsubscribe'].slice(1, -1)
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click')
  expect(text).toContain(link)

  await fetch(link, { method: 'HEAD' })
  expect(await (await fetch(link)).text()).toContain('<form method="post"')
  expect((await fetch(link.slice(0, -3), { method: 'POST' })).status).toBe(404)
  expect(await wantsMail(member)).toBe(true)

  const multipart = new FormData()
  multipart.set('List-Unsubscribe', 'One-Click')
  for (const body of [multipart, new URLSearchParams(multipart)]) {
    await setMail(member, true)
    const answer = await fetch(link, { method: 'POST', body, redirect: 'manual' })
    expect(answer.status).toBe(200)
    expect(await answer.text()).toContain('Alerts by e-mail are off')
    expect(await wantsMail(member)).toBe(false)
  }

  await latestOf(1, other)
  await admit()
  await latestOf(2, other)
  expect(lettersTo(member)).toHaveLength(1)
  expect(await member.inbox()).toHaveLength(2)
})

test('a mail server that is down delays mail, also over a restart, and nothing else', async () => {
  const pushesTo = recordPushes(server)
  const member = await reader()
  server.standIn.mailbox.setDown(true)
  const arrived = await admit()
  await expect.poll(() => pushesTo(member.id), PATIENTLY).toHaveLength(1)
  expect(await member.news()).toMatchObject({ count: 1 })
  await server.restart()
  expect(lettersTo(member)).toEqual([])

  server.standIn.mailbox.setDown(false)
  expect(numbersIn(await latestOf(1, member))).toEqual(arrived)
})

test.each(['address', 'message'])(
  'a letter whose %s is refused for good is given up, and holds up no other',
  async what => {
    const [bouncing, other] = [await reader(), await reader()]
    server.standIn.mailbox.refuse(bouncing.email, what)
    await admit()
    await latestOf(1, other)
    const owed = () =>
      server.services.context.database.executeSql(
        'select from alert_prefs join notifications using (user_id) where user_id = $1 and round > mailed_through',
        [bouncing.id]
      )
    await expect.poll(owed, PATIENTLY).toMatchObject({ rows: [] })
    expect(lettersTo(bouncing)).toEqual([])
    expect(await bouncing.inbox()).toHaveLength(1)
  }
)

test('mail is refused to a member with no address, and on a server that sends none', async () => {
  const member = await subscriber(server, '서울특별시')
  const { database } = server.services.context
  await database.executeSql('update users set email = null where id = $1', [member.id])
  expect((await member.call('GET', '/alert-prefs')).body.mailAvailable).toBe(false)
  expect((await setMail(member, true)).body.error.code).toBe('forbidden')

  await server.stop()
  const { call } = await server.startAnother({ SMTP_URL: undefined })
  const { body } = await call('PATCH', '/alert-prefs', {
    token: member.token,
    body: { mailAlerts: true },
  })
  expect(body.error.code).toBe('email_not_configured')
})
