import { MAX_SHARED_ANIMALS } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { ask, getAnimal, keysOf, listAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'
import { readConfig } from '../../../lib/config'
import { previewOf } from '../preview'

const FINGERPRINTS = ['AB', '0C'].map(byte => Array(32).fill(byte).join(':'))
const identifiers = {
  APP_ID: 'org.example.pets',
  APPLE_TEAM_ID: 'abcde12345',
  ANDROID_CERT_SHA256: FINGERPRINTS.join(', ').toLowerCase(),
}

let server
beforeAll(async () => {
  server = await startTestServer({ env: identifiers, now: () => new Date('2027-03-05T03:00:00Z') })
})
afterAll(() => server.close())

const codeOf = animal => animal.sharePath.slice('/a/'.length)
const preview = (path, language = 'en', query = {}) =>
  previewOf(server.services, { url: path, path, query }, language)

test("a link's animals come in its order, each once, without the unknown ones", async () => {
  const [first, second, third] = (await listAnimals(server)).items
  const a = [codeOf(third), '41132', first.noticeNo.normalize('NFD'), codeOf(first), codeOf(second)]
  const { items } = await ask(server, '/shared-animals', { a })
  expect(keysOf(items)).toEqual(keysOf([third, first, second]))
})

test('too many animals are refused with the limit', async () => {
  const query = 'a=1&'.repeat(MAX_SHARED_ANIMALS + 1)
  const { status, body } = await server.call('GET', `/shared-animals?${query}`)
  expect([status, body.error.message]).toEqual([400, 'a: At most 20 animals'])
})

test('a preview gives the place and the dates, and later the outcome', async () => {
  const { noticeNo } = server.standIn.insertAnimal({
    region: '서울특별시 강남구',
    fields: { happenDt: '20270301', noticeSdt: '20270302', noticeEdt: '20270312' },
  })
  await server.sync()
  const { sharePath, shelter } = await getAnimal(server, noticeNo)
  const facts = async language =>
    (await preview(sharePath, language)).text.replace(` · ${shelter.name}`, '')
  expect(await facts('en')).toBe('Gangnam-gu, Seoul · Notice 2 Mar 2027 to 12 Mar 2027')
  expect(await facts('ko')).toBe('서울특별시 강남구 · 공고 2027년 3월 2일 ~ 2027년 3월 12일')

  server.standIn.updateAnimal(noticeNo, { noticeEdt: '' })
  await server.sync()
  expect(await facts('en')).toMatch(/to 12 Mar 2027 \(estimated\)$/)

  server.standIn.removeAnimal(noticeNo)
  await server.sync()
  expect(await facts('en')).toMatch(/^No longer in the national list · Gangnam-gu/)

  server.standIn.restoreAnimal(noticeNo)
  server.standIn.setStatus(noticeNo, 'adopted')
  await server.sync()
  expect(await facts('en')).toBe('Adopted · Gangnam-gu, Seoul · Found 1 Mar 2027')
})

test('an animal without a photo promises no image', async () => {
  const { noticeNo } = server.standIn.insertAnimal({ photos: 0 })
  await server.sync()
  const { cover, detail } = await preview((await getAnimal(server, noticeNo)).sharePath)
  expect([cover, detail.photo]).toEqual([undefined, undefined])
})

test.each(['/a/', '/a/4113', '/a/%00', '/a/%EC%84', '/app/animals/%EC', '/app/picks', '/app/'])(
  '%s has no preview',
  async path => expect(await preview(path)).toBeUndefined()
)

test("the association files name the operator's app", async () => {
  const apple = await server.call('GET', '/.well-known/apple-app-site-association')
  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.example.pets'],
      components: ['/a/*', '/app/animals/*', '/app/picks*', '/app/search*'].map(path => ({
        '/': path,
      })),
    },
  ])
  expect((await server.call('GET', '/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.pets',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ])
})

test.each([
  ['APP_ID', ''],
  ['APP_ID', 'pets'],
  ['APPLE_TEAM_ID', 'ABCDE12345.org.example.pets'],
  ['ANDROID_CERT_SHA256', FINGERPRINTS[0].slice(0, 59)],
])('%s is named when it is "%s"', (name, value) => {
  expect(() => readConfig({ PROVIDER_KEY: 'key', ...identifiers, [name]: value })).toThrow(
    `${name}: `
  )
})

test('without the identifiers there are no association files', async () => {
  await server.stop()
  const plain = await server.startAnother({ APPLE_TEAM_ID: '', ANDROID_CERT_SHA256: '' })
  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await plain.call('GET', `/.well-known/${name}`)).status).toBe(404)
  }
})
