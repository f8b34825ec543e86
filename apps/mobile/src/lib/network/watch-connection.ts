import { api } from '@adoption/shared'
import { request } from './api'
import { connection } from './connection'
import { watchNetwork } from './watch-network'

const PROBE_EVERY_MS = 4000

/** Follows the device's network, and asks after an unreachable server until it answers. */
export function watchConnection() {
  function probe() {
    const { deviceOnline, serverReachable } = connection.getState()
    // `request` records the outcome either way.
    if (deviceOnline && !serverReachable) request(api.getAbout, {}).catch(() => {})
  }

  const stopListening = watchNetwork(deviceOnline => {
    connection.setState({ deviceOnline })
    probe()
  })
  const timer = setInterval(probe, PROBE_EVERY_MS)
  return () => {
    stopListening()
    clearInterval(timer)
  }
}
