import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'

// A run of only component tests never starts the server.
let loading
let turn = Promise.resolve()

const host = createServer((request, response) => {
  // One step at a time, since the tests of both platforms share the stand-in.
  turn = turn.then(async () => {
    try {
      const steps = await (loading ??= import('./steps.mts'))
      const result = await steps[request.url.slice(1)](...(await json(request)))
      response.end(JSON.stringify({ result }))
    } catch (error) {
      response.end(JSON.stringify({ failure: error.stack }))
    }
  })
})

host.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${host.address().port}`))

async function stop() {
  await loading?.then(steps => steps.close())
  process.exit()
}

process.once('disconnect', stop).once('SIGINT', stop)
