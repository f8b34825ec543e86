import { runInThisContext } from 'node:vm'

/** Node's own globals. In a test, `fetch` is Expo's, with no native side. */
export const node = runInThisContext('globalThis')

async function run(step, args) {
  const address = `${process.env.TEST_HOST_URL}/${step}`
  const response = await node.fetch(address, { method: 'POST', body: JSON.stringify(args) })
  const { result, failure } = JSON.parse(await response.text())
  if (failure) throw new Error(failure)
  return result
}

/** The functions of steps.mts, which run in the server's process. */
export const server = new Proxy(
  {},
  {
    get:
      (_, step) =>
      (...args) =>
        run(step, args),
  }
)
