import { networkInterfaces } from 'node:os'
import manifest from '../package.json'
import { build } from './lib/tasks'
import { runCommand, runProgram, stockNode } from './lib/run-command'

const args = process.argv.slice(2)
const command = process.env.PROVIDER_KEY?.trim() ? 'serve' : 'demo'
const adoption = [manifest.bin.adoption, command, ...args.filter(arg => arg !== '--phone')]

function addressOnLocalNetwork() {
  const addresses = Object.values(networkInterfaces()).flatMap(list => list ?? [])
  const outer = addresses.filter(({ family, internal }) => family === 'IPv4' && !internal)
  // Home networks use this range; containers and VPNs mostly use the others.
  const chosen = outer.find(({ address }) => address.startsWith('192.168.')) ?? outer[0]
  if (chosen) return `http://${chosen.address}:${process.env.PORT ?? 3000}`
  console.error(
    'This computer is on no network that a phone could reach. Join Wi-Fi, or set PUBLIC_URL.'
  )
  process.exit(1)
}

async function startForPhone() {
  const url = process.env.PUBLIC_URL ?? addressOnLocalNetwork()
  const stop = new AbortController()
  process.on('exit', () => stop.abort())
  const { signal } = stop
  const expoEnv = {
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname,
    // Offline, Expo does not say who is logged in, and Expo Go on an iPhone refuses the project.
    EXPO_OFFLINE: '0',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
  }
  // Expo takes over the terminal's Ctrl-C, so whichever ends first ends the other.
  await Promise.race([
    runCommand(stockNode, adoption, {
      signal,
      env: { HOST: process.env.HOST ?? '0.0.0.0', PUBLIC_URL: url },
    }),
    runProgram('expo/bin/cli', ['start', '--go'], { signal, cwd: 'apps/mobile', env: expoEnv }),
  ])
  process.exit()
}

await build('all')
await (args.includes('--phone') ? startForPhone() : runCommand(stockNode, adoption))
