import { runCommand, runProgram } from './lib/run-command'

const PROJECTS = ['.', 'packages/shared', 'apps/backend', 'apps/stand-in', 'apps/mobile']

const runScript = (name: string, ...args: string[]) =>
  runCommand(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args])

await runProgram('prettier/bin/prettier.cjs', ['--check', '.'])
for (const project of PROJECTS) await runProgram('typescript/bin/tsc', ['--project', project])
await runScript('check-bench-types')
await runProgram('eslint/bin/eslint.js', ['--max-warnings', '0'])
await runProgram('knip/bin/knip.js', [])
await runScript('openapi', '--check')
