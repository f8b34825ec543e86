import { buildSync } from 'esbuild'
import { join } from 'node:path'

const ENTRY = `
  import './index'
  export { i18n } from '@/i18n'
  export { navigationRef } from '@/lib/navigation/ref'
  export { startSession } from '@/store/account/session'`

/** React and the libraries with a native side, which jest-expo loads as each platform's. */
const LEFT_TO_JEST = [
  'react',
  'react-native*',
  '@react-native*',
  '@react-navigation/*',
  'expo*',
  '@gorhom/*',
  '@shopify/*',
  'axios',
]

/**
 * The app as one function of `require` and these globals. Each call starts it with nothing in
 * memory, as a new process does, where `jest.resetModules` would load React Native again too.
 */
export function bundleApp(serverUrl, globals) {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: join(__dirname, '../../../..') },
    bundle: true,
    write: false,
    format: 'cjs',
    conditions: ['react-native'],
    external: LEFT_TO_JEST,
    define: { 'process.env.EXPO_PUBLIC_API_URL': JSON.stringify(serverUrl) },
    supported: { 'dynamic-import': false },
  })
  const body = `const module = {}; ${outputFiles[0].text}\nreturn module.exports`
  return new Function('require', `{ ${globals} }`, body)
}
