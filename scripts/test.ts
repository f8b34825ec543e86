import { existsSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { launchOptions } from '../e2e/support/browser'
import { buildAll } from './lib/build-all'
import { runCommand, runProgram, stockNode } from './lib/run-command'

const PLAYWRIGHT = '@playwright/test/cli.js'

async function findOrGetChromium() {
  if (existsSync(launchOptions.executablePath ?? chromium.executablePath())) return
  console.log('No Chromium on PATH or at CHROMIUM_PATH, so Playwright will download one.')
  console.log(
    'If that fails: `sudo apt-get install chromium`, or set CHROMIUM_PATH to your Chrome.'
  )
  await runProgram(PLAYWRIGHT, ['install', 'chromium'])
}

const suites: Record<string, (args: string[]) => Promise<void>> = {
  // On the user's own Node, which the server has to run on.
  unit: args => runCommand(stockNode, ['node_modules/vitest/vitest.mjs', 'run', ...args]),
  native: args => runProgram('jest/bin/jest.js', args, { cwd: 'apps/mobile' }),
  async browser(args) {
    await findOrGetChromium()
    await runProgram(PLAYWRIGHT, ['test', ...args], { cwd: 'e2e' })
  },
}

const [only, ...args] = process.argv.slice(2)
if (only !== undefined && !Object.hasOwn(suites, only)) {
  console.error(`Usage: npm test [-- ${Object.keys(suites).join('|')} [the runner's arguments]]`)
  process.exit(1)
}

await buildAll()
for (const [name, run] of Object.entries(suites)) {
  if (only === undefined || only === name) await run(args)
}
