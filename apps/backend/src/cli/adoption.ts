#!/usr/bin/env node
import { resolve } from 'node:path'
import { standInCommand } from '@adoption/stand-in/command'
import { InvalidArgumentError, program } from 'commander'
import { version } from '../../../../package.json'
import { backupCommand, restoreCommand } from './backup'
import { reportsCommand } from './reports'
import { statusCommand, syncCommand } from './sync'

function wholeNumber(text: string) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Expected a whole number.')
  return Number(text)
}

const folder = (path: string) => resolve(path)

program
  .name('adoption')
  .description("Serves the rescue animals of Korea's shelters. Settings come from the environment.")
  .version(version)

// The server is loaded on demand, so that the operator's commands start quickly.
program
  .command('serve')
  .description('run the server on real data (needs PROVIDER_KEY)')
  .action(async () => (await import('./serve')).serve())

program
  .command('demo')
  .description('run the server on sample data, with a local mailbox and social sign-in')
  .option('--animals <count>', 'how many to invent (default: 3000)', wholeNumber)
  .option('--seed <number>', 'invent a different country', wholeNumber)
  .option('--captures <folder>', "replay the provider's saved answers instead", folder)
  .option('--photos <folder>', 'serve these photos instead of drawings', folder)
  .action(async (options: object) => (await import('./demo')).demo(options))

program
  .addCommand(statusCommand())
  .addCommand(syncCommand())
  .addCommand(backupCommand())
  .addCommand(restoreCommand())
  .addCommand(reportsCommand())
  .addCommand(standInCommand())

await program.parseAsync().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
