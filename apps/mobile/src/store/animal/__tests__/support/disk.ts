export const disk = new Map()
export const touched = { read: [], written: [] }

/** In place of AsyncStorage. */
export default {
  getAllKeys: async () => [...disk.keys()],
  removeItem: async key => void disk.delete(key),
  async getItem(key) {
    touched.read.push(key)
    return disk.get(key) ?? null
  },
  async setItem(key, value) {
    touched.written.push(key)
    disk.set(key, value)
  },
}
