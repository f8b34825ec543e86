import { watch } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { build } from 'esbuild'
import { openDemo } from '../../apps/backend/src/cli/demo'
import type * as Server from '../../apps/backend/src/server'

const SOURCES = { server: './apps/backend/src', shared: './packages/shared/src' }
/** Beside the built command, from where the server finds its migrations and its threads. */
const BUNDLE = 'apps/backend/dist/reloading.js'
/** Few enough for the server to read at once. */
const ANIMALS = 600
/** An editor saves in several steps. */
const QUIET_MS = 50

const bundle = () =>
  build({
    entryPoints: [`${SOURCES.server}/server/index.ts`],
    outfile: BUNDLE,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    alias: { '@adoption/shared': SOURCES.shared },
    logLevel: 'silent',
  })

/** Only our own code is loaded again. The process, the libraries and the stand-in stay. */
export async function runReloadingDemo(folders: { captures?: string; photos?: string }) {
  const demo = await openDemo({ animals: ANIMALS, ...folders })
  let server: Awaited<ReturnType<typeof demo.serve>> | undefined

  async function reload() {
    await bundle()
    const code = (await import(`${pathToFileURL(BUNDLE).href}?${Date.now()}`)) as typeof Server
    await server?.close()
    server = await demo.serve(code.startServer)
  }

  let turn = reload()
  await turn
  let timer: NodeJS.Timeout | undefined
  for (const folder of Object.values(SOURCES)) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(timer)
      timer = setTimeout(() => (turn = turn.then(reload).catch(console.error)), QUIET_MS)
    })
  }
  process.on('unhandledRejection', console.error)
}
