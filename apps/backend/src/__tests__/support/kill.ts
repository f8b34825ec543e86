import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

/** For the signal to arrive, and for a system call that was under way to end. */
const FREEZE_MS = 50

/** `kill -9` at a moment when `isMidway` holds, as is checked while the process stands frozen. */
export async function killWhile(child, isMidway) {
  while (child.exitCode === null) {
    await sleep(1)
    if (!isMidway()) continue
    child.kill('SIGSTOP')
    await sleep(FREEZE_MS)
    if (isMidway()) return void (await Promise.all([once(child, 'exit'), child.kill('SIGKILL')]))
    child.kill('SIGCONT')
  }
  throw new Error('The process ended before it was caught midway')
}
