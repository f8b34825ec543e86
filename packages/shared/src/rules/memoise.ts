/** It never forgets, so it is for a bounded set of keys, one request or one batch. */
export function memoise<Value, Key = string>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>()
  return (key: Key) => {
    const value = made.get(key) ?? make(key)
    made.set(key, value)
    return value
  }
}
