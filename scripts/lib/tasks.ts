import { availableParallelism } from 'node:os'
import { runCommand } from './run-command'

/**
 * Runs one of the Wireit tasks in package.json, which skips what is up to date. Standard output is
 * left to `npm pack`, whose callers read a file name from it.
 */
export const build = (what: 'server' | 'app' | 'all') =>
  runCommand(`npm run --silent build:${what} 1>&2`, [], { shell: true })

// Most tasks have workers of their own. Every suite starts at once, or the longest might start last.
const halfTheCores = Math.ceil(availableParallelism() / 2)
const AT_ONCE = { lint: halfTheCores, check: halfTheCores, test: 3 }

/** Runs a group of Wireit tasks side by side, to the last one even if another has failed. */
export const runTasks = (group: keyof typeof AT_ONCE) =>
  runCommand(`npm run --silent ${group}:all`, [], {
    shell: true,
    env: {
      WIREIT_LOGGER: 'simple',
      WIREIT_FAILURES: 'continue',
      WIREIT_PARALLEL: String(AT_ONCE[group]),
    },
  })
