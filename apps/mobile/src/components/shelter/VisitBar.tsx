import type { Shelter } from '@adoption/shared'
import { openURL } from 'expo-linking'
import Navigation from 'lucide-react-native/icons/navigation'
import { useTranslation } from '@/i18n'
import { navigationLink } from '@/lib/shelter/navigation-link'
import { showToast } from '@/store/ui/toast'
import { useLargeText } from '@/theme'
import { ContactButtons } from './call/ContactButtons'
import { OpeningLine } from './call/OpeningLine'

/** The foot of a shelter's screens: whether it is open, Call and Navigate. */
export function VisitBar({ shelter }: { readonly shelter: Shelter }) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const navigate = () =>
    void openURL(navigationLink(shelter)).catch(() => showToast(t('shelter.cannotNavigate')))
  return (
    <>
      {!largeText && <OpeningLine shelter={shelter} />}
      <ContactButtons
        shelter={shelter}
        beside={{ icon: Navigation, label: t('shelter.navigate'), onPress: navigate }}
      />
    </>
  )
}
