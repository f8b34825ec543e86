import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { test as base, expect } from '@playwright/test'
import axe from 'axe-core/axe.min.js'

export { expect }

/** Each test gets its own server and stand-in, and fails on an uncaught error in the page. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions)
    await provide(server)
    await server.close()
  },
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const errors = []
    page.on('pageerror', error => errors.push(error.message))
    await provide(page)
    expect(errors).toEqual([])
  },
})

/** The cards on the screen in front; other tabs stay mounted behind it. */
export const cards = page =>
  page.getByRole('main').getByTestId('animal-card').filter({ visible: true })

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

/** Adds an animal at the provider, syncs, and gives it as the API does. */
export async function addAnimal(server, fields) {
  const { noticeNo } = server.standIn.insertAnimal(fields)
  await server.sync()
  return (await server.call('GET', `/animals/${encodeURIComponent(noticeNo)}`)).body
}

export const openAnimal = (page, { noticeNo }) =>
  page.goto(`/app/animals/${encodeURIComponent(noticeNo)}`)

/** The server is unreachable, but the app itself still loads, as it does on a phone. */
export async function blockApi(page) {
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort()
  )
  await page.routeWebSocket(/socket\.io/, socket => socket.close())
}

/** Waits until this text is saved for the next launch's first screen, or in the query cache. */
export const cacheSaved = (page, text) =>
  page.waitForFunction(
    wanted => ['animals.front', 'query-cache'].some(key => localStorage[key]?.includes(wanted)),
    text
  )

export async function expectAccessible(page) {
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source)
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations
  )
  expect(
    violations.map(({ id, nodes }) => [id, nodes.map(node => node.html.slice(0, 200))])
  ).toEqual([])
}
