import { runCommand } from './lib/run-command'
import { build } from './lib/tasks'

await build('app')
await runCommand(process.execPath, ['--import', 'tsx', 'e2e/support/recording/index.ts'])
