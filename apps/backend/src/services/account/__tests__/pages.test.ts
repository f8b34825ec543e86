import { afterAll, beforeAll, expect, it } from 'vitest'
import { startTestServer } from '../../../__tests__/support/server'
import { readConfig } from '../../../lib/config'
import { writePage } from '../pages'

let server
beforeAll(async () => {
  const env = { OPERATOR_NAME: '<b>Paws</b> & $t(co)', OPERATOR_EMAIL: 'Help@example.org' }
  server = await startTestServer({ env, synced: false })
})
afterAll(() => server.close())

const read = async (path, headers) => String((await server.call('GET', path, { headers })).body)

it.each([
  ['/terms', 'must be 14 or older', '만 14세 이상'],
  ['/privacy', 'up to 7 days', '최대 7일'],
  ['/help', 'How do I adopt?', '입양은 어떻게 하나요?'],
])('%s is whole in both languages, with the operator as text', async (path, english, korean) => {
  for (const [language, words] of Object.entries({ en: english, ko: korean })) {
    const page = await read(`${path}?lang=${language}&utm_source=store`)
    expect(page).toContain(`<html lang="${language}">`)
    expect(page).toContain(words)
    expect(page).toContain('&lt;b&gt;Paws&lt;/b&gt; &amp; $t(co)')
    expect(page).toContain('href="mailto:help@example.org"')
    expect(page).not.toMatch(/\{\{|account\.\w|undefined/)
  }
})

it.each([
  ['en-GB,ko;q=0.5', 'en'],
  ['ko-KR,en;q=0.5', 'ko'],
  ['fr', 'ko'],
])('answers a browser that accepts %s in %s', async (accepted, language) => {
  expect(await read('/terms', { 'accept-language': accepted })).toContain(
    `<html lang="${language}">`
  )
})

it('needs no setting, and then invents no contact', () => {
  const { body } = writePage('help', 'en', readConfig({ PROVIDER_KEY: 'key' }))
  expect(body).toContain('has not published a contact address')
  expect(body).not.toContain('mailto:')
})
