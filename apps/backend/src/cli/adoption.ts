#!/usr/bin/env node
import { resolve } from 'node:path'
import { standInCommand } from '@adoption/stand-in/command'
import { InvalidArgumentError, program } from 'commander'
import { version } from '../../../../package.json'
import { describeFailure } from './failure'
import { addModerationCommands } from './feed/commands'

// All that any command writes is its owner's alone.
process.umask(0o077)

function wholeNumber(text: string) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Expected a whole number.')
  return Number(text)
}

const folder = (path: string) => resolve(path)

program
  .name('adoption')
  .description("Serves the rescue animals of Korea's shelters. Settings come from the environment.")
  .version(version)

// Each command loads its code on demand, so that it starts quickly and holds no other's.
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
  .command('status')
  .description("show the running server's last sync; exits with 1 if that failed")
  .option('--json', 'print it as JSON')
  .action(async (options: object) => (await import('./sync')).showStatus(options))

program
  .command('sync')
  .description('make the running server do a full sync now')
  .action(async () => (await import('./sync')).sync())

program
  .command('backup')
  .description("save the running server's database and uploads")
  .argument('<file>', 'a new file, such as adoption.tar.gz')
  .action(async (file: string) => (await import('./backup')).backUp(file))

program
  .command('restore')
  .description('load a backup into DATA_DIR and DATABASE_URL, with every server stopped')
  .argument('<file>', 'made by `adoption backup`, on either database')
  .option('--replace', 'overwrite the data that is there')
  .action(async (file: string, options: object) =>
    (await import('./backup')).restore(file, options)
  )

addModerationCommands(program)
program.addCommand(standInCommand())

await program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error))
  process.exit(1)
})
