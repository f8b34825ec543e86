/** Not NetInfo, which hears only `navigator.connection`, and that can stay silent on going offline. */
export function watchNetwork(listener: (online: boolean) => void) {
  const stop = new AbortController()
  const tell = () => listener(navigator.onLine)
  for (const event of ['online', 'offline']) addEventListener(event, tell, { signal: stop.signal })
  tell()
  return () => stop.abort()
}
