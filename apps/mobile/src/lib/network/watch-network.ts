import NetInfo from '@react-native-community/netinfo'

/** Tells whether the device has a network, now and on each change. Returns how to stop. */
export function watchNetwork(listener: (online: boolean) => void) {
  // Left on, NetInfo tests the network by calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}
