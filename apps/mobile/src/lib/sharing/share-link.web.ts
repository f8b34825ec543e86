import { setStringAsync } from 'expo-clipboard'

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!('share' in window.navigator)) {
    await setStringAsync(url)
    return 'copied'
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error
  })
  return 'shared'
}
