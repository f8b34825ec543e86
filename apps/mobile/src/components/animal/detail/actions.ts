import { setStringAsync } from 'expo-clipboard'
import { i18n } from '@/i18n'
import { shareLink } from '@/lib/sharing/share-link'
import { showToast } from '@/store/ui/toast'

export async function copyText(text: string) {
  if (await setStringAsync(text)) showToast(i18n.t('common.copied'))
}

export const share = (title: string, url: string) =>
  shareLink(title, url).then(
    outcome => outcome === 'copied' && showToast(i18n.t('detail.linkCopied')),
    () => showToast(i18n.t('detail.shareFailed'))
  )
