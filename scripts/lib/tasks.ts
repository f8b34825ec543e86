import { availableParallelism } from 'node:os'
import { runCommand } from './run-command'

/**
 * Runs one of the Wireit tasks in package.json, which skips what is up to date. Standard output is
 * left to `npm pack`, whose callers read a file name from it.
 */
export const build = (what: 'server' | 'app' | 'all') =>
  runCommand(`npm run --silent build:${what} 1>&2`, [], { shell: true })

/** Runs a group of Wireit tasks side by side, to the last one even if another has failed. */
export const runTasks = (group: 'lint' | 'test' | 'check') =>
  runCommand(`npm run --silent ${group}:all`, [], {
    shell: true,
    env: {
      WIREIT_LOGGER: 'simple',
      WIREIT_FAILURES: 'continue',
      // Most tasks have workers of their own.
      WIREIT_PARALLEL: process.env.WIREIT_PARALLEL ?? String(Math.ceil(availableParallelism() / 2)),
    },
  })
