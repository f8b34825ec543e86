import { openURL } from 'expo-linking'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { pathByNumber } from '@/lib/sharing/paths'

/** Leads from a shared link in a phone's browser to the installed app. */
export function OpenInApp({ noticeNo }: { readonly noticeNo: string }) {
  const { t } = useTranslation()
  if (!/Android|iPhone|iPad/.test(navigator.userAgent)) return null
  const open = () => void openURL(`adoption:/${pathByNumber(noticeNo)}`)
  return <TextButton icon={Smartphone} label={t('sharing.openInApp')} onPress={open} />
}
