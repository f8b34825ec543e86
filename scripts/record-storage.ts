import { runCommand } from './lib/run-command'
import { build } from './lib/tasks'

await build('server')
// The recorder lives with the tests, whose server and members it uses.
await runCommand(process.execPath, [
  '--import',
  'tsx',
  'apps/backend/src/__tests__/support/record-storage.ts',
])
