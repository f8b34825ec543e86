import { Share } from 'react-native'

/** Android ignores `url`, so the link goes in the message. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: `${title}\n${url}` })
  return 'shared'
}
