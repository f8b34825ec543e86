const { hash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { join, relative } = require('node:path')
const babelJest = require('babel-jest')

const checkout = join(__dirname, '../../../../..')

/**
 * babel-jest, keyed by its inputs alone. Its own key holds the checkout's path, so each fresh clone
 * would compile React Native again, which takes longer than the tests.
 */
exports.createTransformer = options => {
  // jest-expo names the project's Babel configuration in `extends`, if there is one.
  const files = [__filename, join(checkout, 'pnpm-lock.yaml'), options.extends].filter(Boolean)
  const tools = files.map(file => hash('sha1', readFileSync(file)))
  const setup = JSON.stringify(options).replaceAll(checkout, '')
  return {
    canInstrument: true,
    process: babelJest.createTransformer(options).process,
    getCacheKey(source, path, { instrument }) {
      // Expo's preset reads these, and may write them into the code.
      const names = ['NODE_ENV', 'BABEL_ENV', ...(source.match(/\bEXPO_\w+/g) ?? [])]
      const settings = names.map(name => process.env[name])
      const inputs = [tools, setup, settings, instrument, relative(checkout, path)]
      return hash('sha1', JSON.stringify(inputs) + source)
    },
  }
}
