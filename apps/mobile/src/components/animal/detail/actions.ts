import type { Shelter } from '@adoption/shared'
import { setStringAsync } from 'expo-clipboard'
import { openURL } from 'expo-linking'
import { i18n } from '@/i18n'
import { dialLink, navigationLink } from '@/lib/platform/links'
import { shareLink } from '@/lib/sharing/share-link'
import { showToast } from '@/store/ui/toast'

/** It fails without a dialler, and also when iOS asks and the user cancels. */
export const call = (phone: string) =>
  openURL(dialLink(phone)).catch(() => showToast(i18n.t('detail.notCalled', { phone })))

export const navigateTo = (shelter: Shelter) =>
  openURL(navigationLink(shelter)).catch(() => showToast(i18n.t('detail.cannotNavigate')))

export async function copyText(text: string) {
  if (await setStringAsync(text)) showToast(i18n.t('common.copied'))
}

export const share = (title: string, url: string) =>
  shareLink(title, url).then(
    outcome => outcome === 'copied' && showToast(i18n.t('detail.linkCopied')),
    () => showToast(i18n.t('detail.shareFailed'))
  )
