import { existsSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { launchOptions } from '../e2e/support/browser'
import { realDataFolders } from './lib/real-data'
import { runCommand, runProgram, stockNode } from './lib/run-command'
import { build, runTasks } from './lib/tasks'

const PLAYWRIGHT = '@playwright/test/cli.js'

async function findOrGetChromium() {
  if (existsSync(launchOptions.executablePath ?? chromium.executablePath())) return
  console.log('No Chromium on PATH or at CHROMIUM_PATH, so Playwright will download one.')
  console.log(
    'If that fails: `sudo apt-get install chromium`, or set CHROMIUM_PATH to your Chrome.'
  )
  await runProgram(PLAYWRIGHT, ['install', 'chromium'])
}

const env = { ...realDataFolders(), TEST_QUICK_START: '1' }

/** Each builds only what it needs. */
const suites: Record<string, (args: string[]) => Promise<void>> = {
  async unit(args) {
    await build('server')
    // On the user's own Node, which the server has to run on.
    await runCommand(stockNode, ['node_modules/vitest/vitest.mjs', 'run', ...args], { env })
  },
  async native(args) {
    await build('server')
    await runProgram('jest/bin/jest.js', args, { cwd: 'apps/mobile', env })
  },
  async browser(args) {
    await build('app')
    await findOrGetChromium()
    await runProgram(PLAYWRIGHT, ['test', ...args], { cwd: 'e2e', env })
  },
}

const [only, ...args] = process.argv.slice(2)
if (only === undefined) await runTasks('test')
else if (Object.hasOwn(suites, only)) await suites[only]?.(args)
else {
  console.error(`Usage: npm test [-- ${Object.keys(suites).join('|')} [the runner's arguments]]`)
  process.exit(1)
}
