import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { spawnCli } from './server'

export async function runCli(args, env) {
  const child = spawnCli(args, env)
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ])
  return { code, stdout, stderr }
}

/** Runs a command with the settings of a running server, as its operator would. */
export const operate = (server, args, more) =>
  runCli(args, { ...server.settings, PORT: new URL(server.url).port, ...more })
