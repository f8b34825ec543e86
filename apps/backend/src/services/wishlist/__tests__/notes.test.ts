import { MAX_NOTE_LENGTH, MAX_NOTE_TEXTS, MAX_NOTES } from '@adoption/shared'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { connect, signIn, uniqueNickname } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { fillNotes, listAnimals, wishlistOf } from '../../../__tests__/support/wishlist'

let server, dog, others

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: MAX_NOTES + 100 } })
  ;[dog, ...others] = await listAnimals(server, MAX_NOTES + 1)
})

afterAll(() => server.close())

async function newMember() {
  const member = await signIn(server, `${uniqueNickname()}@example.com`)
  return { ...member, ...wishlistOf(server, member) }
}

const stamp = (sequence, device = 'phone') => ({ device, sequence })

test("a note reaches the member's devices, outlives the heart, and goes with the account", async () => {
  const member = await newMember()
  const socket = await connect(server, member.token)
  onTestFinished(() => void socket.close())
  const heard = new Promise(resolve => socket.once('notesChanged', resolve))
  await member.add(dog)
  const { body } = await member.note(dog, { texts: [' 순해요 '.normalize('NFD')], step: 'called' })
  expect(body.present).toMatchObject([{ texts: ['순해요'], step: 'called' }])
  expect(await heard).toEqual(body)

  await member.remove(dog)
  expect(await member.notes()).toEqual(body.present)
  const { data } = (await server.call('GET', '/me/export', member)).body
  expect(data.notes).toMatchObject(body.present)
  await server.call('DELETE', '/me', member)
  const { rows } = await server.services.context.database.executeSql(
    'select from wishlist_notes where user_id = $1',
    [member.id]
  )
  expect(rows).toEqual([])
})

test('a late or repeated edit brings nothing back', async () => {
  const member = await newMember()
  const first = { texts: ['first'], step: 'called', ...stamp(1) }
  await member.note(dog, first)
  await member.note(dog, { replaces: ['first'], step: 'interested', ...stamp(1, 'tablet') })
  expect((await member.note(dog, first)).body.absent).toEqual([dog.noticeNo])
  expect(await member.notes()).toEqual([])
})

test('each refusal names its cause, and changes nothing', async () => {
  const member = await newMember()
  const refusal = async (animal, edit) => (await member.note(animal, edit)).body.error
  expect(await refusal(dog, { texts: ['🐕‍🦺'.repeat(MAX_NOTE_LENGTH)] })).toBeUndefined()
  const before = await member.notes()
  const tooLong = 'a'.repeat(MAX_NOTE_LENGTH + 1)
  const tooMany = Array.from({ length: MAX_NOTE_TEXTS }, (_, at) => `text ${at}`)
  expect((await refusal(dog, { texts: [tooLong] })).message).toContain('500 characters')
  expect((await refusal(dog, { texts: tooMany })).message).toContain('10 texts')
  expect((await refusal(dog, { text: 'misspelt' })).message).toContain('"text"')
  expect((await refusal({ noticeNo: 'none' }, { step: 'called' })).code).toBe('not_found')
  expect(await member.notes()).toEqual(before)
})

test('at the limit, notes can be changed, and a new one is taken once there is room', async () => {
  const member = await newMember()
  await fillNotes(server, member, others, 'old')
  const edit = { texts: ['new'], ...stamp(1) }
  expect((await member.note(dog, edit)).body.error.code).toBe('notes_full')
  expect((await member.note(others[0], { step: 'called' })).status).toBe(200)
  await member.note(others[1], { replaces: ['old'] })
  expect((await member.note(dog, edit)).body.present).toMatchObject([{ texts: ['new'] }])
  expect(await member.notes()).toHaveLength(MAX_NOTES)
})
