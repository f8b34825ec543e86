import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'

/** The Node that the user has, where tasks themselves run on the newer one that Expo needs. */
export const stockNode = process.env.STOCK_NODE ?? process.execPath

interface Options extends Pick<SpawnOptions, 'cwd' | 'env' | 'signal' | 'shell'> {
  /** Shows the output only if the command fails. */
  quiet?: boolean
}

/** Ends this process too if the command fails. Stop signals are passed on to it. */
export async function runCommand(
  command: string,
  args: string[],
  { quiet, env, ...options }: Options = {}
) {
  const child = spawn(command, args, {
    ...options,
    env: { ...process.env, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
  })
  const output: Buffer[] = []
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output.push(chunk))
  const passOn = (signal: NodeJS.Signals) => child.kill(signal)
  process.on('SIGINT', passOn).on('SIGTERM', passOn)
  const [code] = (await once(child, 'close')) as [number | null]
  process.off('SIGINT', passOn).off('SIGTERM', passOn)
  if (code === 0) return
  process.stderr.write(Buffer.concat(output))
  process.exit(code ?? 1)
}

/** Runs a package's program without the shell wrappers in `.bin`, which differ on Windows. */
export const runProgram = (path: string, args: string[], options?: Options) =>
  runCommand(process.execPath, [`${process.cwd()}/node_modules/${path}`, ...args], options)
