// Plain JavaScript, because it runs before anything is installed: node scripts/run.js <task> [args]
import { spawn, spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { delimiter, join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

const PNPM = 'pnpm@10.34.11'
const root = fileURLToPath(new URL('..', import.meta.url))
const [task, ...args] = process.argv.slice(2)

// pnpm runs `prepare` after its own install, which would otherwise start over.
if (task === 'prepare' && process.env.npm_config_user_agent?.startsWith('pnpm')) process.exit()

// Without npm's settings for this script, such as --global or --omit=dev, but with the user's own.
const inherited = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(global|omit|prefix|dry_run)$/i.test(name)
  )
)

function install() {
  const stamp = join(root, 'node_modules/.installed')
  const lockfile = createHash('sha1')
    .update(readFileSync(join(root, 'pnpm-lock.yaml')))
    .digest('hex')
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lockfile) return

  console.error('Installing packages (about a minute, once)...')
  const { status, stdout, stderr } = spawnSync(
    `npx --yes ${PNPM} install --frozen-lockfile --prod=false`,
    {
      cwd: root,
      shell: true,
      encoding: 'utf8',
      env: { ...inherited, CI: 'true' },
    }
  )
  if (status !== 0) {
    console.error(`${stdout}${stderr}\nThe install failed.`)
    process.exit(1)
  }
  writeFileSync(stamp, lockfile)
}

install()
if (task === 'install') process.exit()

// Expo needs a newer Node than the server does, so the tasks run on the one that was installed.
const bin = join(root, 'node_modules/.bin')
const file = resolve(
  root,
  task === 'bench' ? 'bench/src/run.ts' : `scripts/${task === 'prepare' ? 'build' : task}.ts`
)
const child = spawn(join(root, 'node_modules/node/bin/node'), ['--import', 'tsx', file, ...args], {
  cwd: root,
  stdio: 'inherit',
  env: {
    ...inherited,
    PATH: bin + delimiter + process.env.PATH,
    STOCK_NODE: process.env.STOCK_NODE ?? process.env.npm_node_execpath ?? process.execPath,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
})
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal))
child.on('exit', code => process.exit(code ?? 1))

// npm passes a stop signal only to the shell between it and this script, which dies of it.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid
  setInterval(() => process.ppid !== shell && child.kill(), 500).unref()
}
