/** Has the browser ask before a reload or another page. Returns how to stop. */
export function askBeforeUnload() {
  const ask = (event: Event) => event.preventDefault()
  addEventListener('beforeunload', ask)
  return () => removeEventListener('beforeunload', ask)
}
