import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress } from 'node:zlib'
import { build } from 'esbuild'
import { globSync } from 'tinyglobby'
import manifest from '../../package.json'
import { runProgram } from './run-command'

const COMMON_SOURCES = [
  'package.json',
  'pnpm-lock.yaml',
  'packages/shared/src/**',
  'scripts/lib/build-all.ts',
]

/** Builds the folder anew unless it was built from these very sources. */
async function ifChanged(
  label: string,
  folder: string,
  sources: string[],
  make: () => Promise<unknown>
) {
  const files = globSync([...COMMON_SOURCES, ...sources], { ignore: ['**/__tests__/**'] })
  const hash = createHash('sha1')
  for (const file of files.sort()) hash.update(file).update(readFileSync(file))
  const digest = hash.digest('hex')
  const stamp = `${folder}/.sources`
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return

  // Standard output is left to `npm pack`, whose callers read a file name from it.
  console.error(`Building ${label}...`)
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })
  await make()
  writeFileSync(stamp, digest)
}

const buildServer = (outdir: string) =>
  build({
    entryPoints: ['apps/backend/src/cli/adoption.ts', 'apps/backend/src/cli/server-thread.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    // V8 keeps the source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    // What ships native code or WebAssembly is installed beside the bundle.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  })

async function buildWebApp(folder: string) {
  const args = ['export', '--platform', 'web', '--output-dir', resolve(folder)]
  await runProgram('expo/bin/cli', args, { cwd: 'apps/mobile', quiet: true })
  const compress = async (file: string) =>
    writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)))
  await Promise.all(globSync(`${folder}/**/*.{js,css}`).map(compress))
}

export async function buildAll() {
  const [server, web] = ['apps/backend/dist', 'dist/web']
  await ifChanged('the server', server, ['apps/{backend,stand-in}/src/**'], () =>
    buildServer(server)
  )
  await ifChanged(
    'the app (a minute or two the first time)',
    web,
    ['apps/mobile/{src,assets,public}/**', 'apps/mobile/*.*'],
    () => buildWebApp(web)
  )
}
