import type { Animal } from '@adoption/shared'
import Share2 from 'lucide-react-native/icons/share-2'
import { IconButton } from '@/components/ui/IconButton'
import { useShareAnimals } from '@/hooks/sharing/use-share'
import { useTranslation } from '@/i18n'

export function ShareButton({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const share = useShareAnimals()
  return <IconButton icon={Share2} label={t('sharing.share')} onPress={() => share([animal])} />
}
