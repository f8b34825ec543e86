import { LRUCache } from 'lru-cache'

/** A few hundred spellings cover nearly every record. */
export function remembered<Value extends object>(read: (text: string) => Value) {
  const known = new LRUCache<string, Value>({ max: 5000, memoMethod: text => read(text) })
  return (text: string) => known.memo(text)
}
