// Runs a command, then prints its time and its output in one piece, since others run beside it.
import { spawnSync } from 'node:child_process'
import { appendFileSync } from 'node:fs'

const LINES_OF_A_FAILURE = 70

const command = process.argv.slice(2).join(' ')
const options = { shell: true, encoding: 'utf8', maxBuffer: Infinity }
const { status, stdout } = spawnSync(`${command} 2>&1`, options)
const outcome = status === 0 ? 'passed' : 'FAILED'
const heading = `== ${command}: ${outcome} in ${Math.round(process.uptime())} s ==\n`
process.stdout.write(`\n${heading}${stdout}`)

if (process.env.SUMMARY_FILE) {
  const ending = status === 0 ? [] : stdout.split('\n').slice(-LINES_OF_A_FAILURE)
  appendFileSync(process.env.SUMMARY_FILE, heading + ending.join('\n'))
}
process.exitCode = status ?? 1
