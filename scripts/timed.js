// Runs a command, then prints its time and its output in one piece, since others run beside it.
import { spawnSync } from 'node:child_process'

const command = process.argv.slice(2).join(' ')
const { status, stdout } = spawnSync(`${command} 2>&1`, { shell: true, maxBuffer: Infinity })
const outcome = status === 0 ? 'passed' : 'FAILED'
process.stdout.write(
  `\n== ${command}: ${outcome} in ${Math.round(process.uptime())} s ==\n${stdout}`
)
process.exitCode = status ?? 1
