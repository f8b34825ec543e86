import { setStringAsync } from 'expo-clipboard'
import { i18n } from '@/i18n'
import { showToast } from '@/store/ui/toast'

export async function copyText(text: string) {
  if (await setStringAsync(text)) showToast(i18n.t('common.copied'))
}
