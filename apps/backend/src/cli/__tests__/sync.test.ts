import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { operate, runCli } from '../../__tests__/support/cli'
import { startTestServer } from '../../__tests__/support/server'

let server

beforeAll(async () => {
  // The commands have to find the token that the server made up.
  server = await startTestServer({ env: { OPERATOR_TOKEN: undefined } })
})
afterEach(() => server.standIn.setFault(null))
afterAll(() => server.close())

test('sync shows its progress, then its counts', async () => {
  server.standIn.insertAnimal()
  server.standIn.setFault({ kind: 'slow', target: 'shelters', delayMs: 2500, times: 1 })
  const { code, stdout, stderr } = await operate(server, ['sync'])
  expect(code).toBe(0)
  expect(stderr).toMatch(/^0 read, 0 added, .* calls$/m)
  expect(stdout).toMatch(/\d+ read, 1 added, 0 updated/)
})

test('status shows the last good sync and the calls of the day', async () => {
  const { finishedAt } = await server.sync()
  const { code, stdout } = await operate(server, ['status'])
  expect(code).toBe(0)
  expect(stdout).toContain(`Last good sync  ${finishedAt}`)
  expect(stdout).toContain(`Calls today     ${server.standIn.calls.length}\n`)
})

test('a failed sync fails both commands, and they name its cause', async () => {
  const { finishedAt } = await server.sync()
  server.standIn.setFault({ kind: 'quotaSpent' })
  expect(await operate(server, ['sync'])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/quota/),
  })
  const { code, stdout } = await operate(server, ['status', '--json'])
  expect(code).toBe(1)
  expect(JSON.parse(stdout)).toMatchObject({
    lastGood: { finishedAt },
    failure: { cause: expect.stringMatching(/quota/) },
  })
})

test('a wrong token or a stopped server is explained', async () => {
  const wrong = await operate(server, ['status'], {
    OPERATOR_TOKEN: 'not-the-token-of-this-server',
  })
  expect(wrong).toMatchObject({ code: 1, stderr: expect.stringContaining('OPERATOR_TOKEN') })
  await server.stop()
  expect(await operate(server, ['status'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`No server answers at ${server.url}`),
  })
})

test('the help lists every command', async () => {
  const { stdout } = await runCli(['--help'])
  for (const name of ['serve', 'demo', 'status', 'sync', 'backup', 'restore', 'reports']) {
    expect(stdout).toMatch(new RegExp(`^  ${name} `, 'm'))
  }
})
