const { fork } = require('node:child_process')
const { once } = require('node:events')

/** One server for all of Jest's workers. It ends when its channel to this process closes. */
module.exports = async () => {
  const child = fork(`${__dirname}/host.mts`, { execArgv: ['--import', 'tsx'] })
  const [url] = await once(child, 'message')
  process.env.TEST_HOST_URL = url
  child.unref()
  child.channel.unref()
}
