import { setStringAsync } from 'expo-clipboard'

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!('share' in window.navigator)) {
    await setStringAsync(url)
    return 'copied'
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    // The user closed the sheet, or tapped again while it was opening.
    if (!['AbortError', 'InvalidStateError'].includes(error.name)) throw error
  })
  return 'shared'
}
