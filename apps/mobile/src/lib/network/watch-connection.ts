import { api } from '@adoption/shared'
import NetInfo from '@react-native-community/netinfo'
import { request } from './api'
import { connection } from './connection'

const PROBE_EVERY_MS = 4000

/** Follows the device's network, and asks after an unreachable server until it answers. */
export function watchConnection() {
  function probe() {
    const { deviceOnline, serverReachable } = connection.getState()
    // `request` records the outcome either way.
    if (deviceOnline && !serverReachable) request(api.getAbout, {}).catch(() => {})
  }

  // Left on, NetInfo tests the network by calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    connection.setState({ deviceOnline: isConnected !== false })
    probe()
  })
  const timer = setInterval(probe, PROBE_EVERY_MS)
  return () => {
    stopListening()
    clearInterval(timer)
  }
}
