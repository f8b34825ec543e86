import { resolve } from 'node:path'
import { runProgram } from './lib/run-command'

const args = ['export', '--platform', 'web', '--output-dir', resolve('dist/web')]
await runProgram('expo/bin/cli', args, { cwd: 'apps/mobile', quiet: true })
