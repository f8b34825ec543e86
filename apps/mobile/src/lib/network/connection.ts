import { createStore } from 'zustand'

interface Connection {
  deviceOnline: boolean
  /** False from a call that got no answer until one that does. */
  serverReachable: boolean
}

export const connection = createStore<Connection>(() => ({
  deviceOnline: true,
  serverReachable: true,
}))

export const isOnline = (state = connection.getState()) =>
  state.deviceOnline && state.serverReachable

export const onOnlineChange = (listener: (online: boolean) => void) =>
  connection.subscribe((state, before) => {
    if (isOnline(state) !== isOnline(before)) listener(isOnline(state))
  })
