import { runInThisContext } from 'node:vm'

/** Node's own globals. In a test, `fetch` is Expo's, with no native side. */
export const node = runInThisContext('globalThis')

/** On a busy machine a server may close an idle connection just as it is reused, so none is kept. */
export const fetchAfresh = (address, { headers, ...options }) =>
  node.fetch(address, { ...options, headers: { ...headers, connection: 'close' } })

async function run(step, args) {
  const address = `${process.env.TEST_HOST_URL}/${step}`
  const response = await fetchAfresh(address, { method: 'POST', body: JSON.stringify(args) })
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
