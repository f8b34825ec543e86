import { createDevice, settle } from './device'

/** A device whose calls fail, except while it syncs with the real server through this transport. */
export async function connectedDevice(transport, options) {
  let online = false
  const device = createDevice({ ...options, onCall: call => online || call.fail() })
  await device.launch()

  /** With `loseAnswer`, the first request arrives and the device never hears of it. */
  async function sync({ loseAnswer = false } = {}) {
    online = true
    void device.wishlist.refresh()
    await settle()
    while (device.calls.length > 0) {
      const [{ kind, args, answer, fail }] = device.calls
      await transport[kind](...args).then(loseAnswer ? () => fail() : answer, fail)
    }
    online = false
  }

  return Object.assign(device, { sync })
}
