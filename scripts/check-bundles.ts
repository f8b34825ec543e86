import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { globSync } from 'tinyglobby'
import { runProgram } from './lib/run-command'

// Compiling for the phones catches imports and syntax that only the web accepts.
const folder = mkdtempSync(join(tmpdir(), 'adoption-bundles-'))
const platforms = ['ios', 'android']
const args = ['export', '--output-dir', folder, ...platforms.flatMap(name => ['--platform', name])]
await runProgram('expo/bin/cli', args, { cwd: 'apps/mobile', quiet: true })
for (const platform of platforms) {
  if (globSync(`**/${platform}/*.hbc`, { cwd: folder }).length === 0)
    throw new Error(`No Hermes bundle for ${platform}`)
  console.log(`${platform}: compiled for Hermes`)
}
rmSync(folder, { recursive: true })
