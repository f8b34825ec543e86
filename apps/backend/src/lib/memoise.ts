/** It never forgets, so it is for a fixed set of keys, one request or one batch. */
export function memoise<Key, Value extends object>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>()
  return (key: Key) => {
    const value = made.get(key) ?? make(key)
    made.set(key, value)
    return value
  }
}
