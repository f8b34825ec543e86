import { runCommand } from './lib/run-command'
import { build } from './lib/tasks'

// Records this version, or the one whose built checkout is given.
const checkout = process.argv.slice(2)
if (checkout.length === 0) await build('app')
await runCommand(process.execPath, [
  '--import',
  'tsx',
  'e2e/support/recording/index.ts',
  ...checkout,
])
