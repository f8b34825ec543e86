import { runCommand, runProgram } from './lib/run-command'

const PROJECTS = ['.', 'packages/shared', 'apps/backend', 'apps/stand-in', 'apps/mobile', 'bench']

await runProgram('prettier/bin/prettier.cjs', ['--check', '.'])
for (const project of PROJECTS) await runProgram('typescript/bin/tsc', ['--project', project])
await runProgram('eslint/bin/eslint.js', ['--max-warnings', '0'])
await runProgram('knip/bin/knip.js', [])
await runCommand(process.execPath, ['--import', 'tsx', 'scripts/openapi.ts', '--check'])
