import { servicePages, type ServicePage } from '@adoption/shared'
import { Linking } from 'react-native'
import { currentLanguage } from '@/i18n'
import { serverUrl } from '@/lib/network/server-url'
import { showFailure } from '@/store/ui/toast'

/** Opens one of the server's pages in the browser, in the app's language. */
export const openPage = (page: ServicePage) =>
  void Linking.openURL(`${serverUrl}${servicePages[page].path}?lang=${currentLanguage()}`).catch(
    showFailure
  )
