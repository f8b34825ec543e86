import { openURL } from 'expo-linking'
import { i18n } from '@/i18n'
import { dialLink } from '@/lib/platform/links'
import { showToast } from '@/store/ui/toast'

/** It fails without a dialler, and also when iOS asks and the user cancels. */
export const dial = (phone: string) =>
  openURL(dialLink(phone)).catch(() => showToast(i18n.t('shelter.notCalled', { phone })))
