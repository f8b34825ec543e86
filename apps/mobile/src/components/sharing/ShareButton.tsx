import type { Animal } from '@adoption/shared'
import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/IconButton'
import { useAbout } from '@/hooks/network/use-about'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { animalPath } from '@/lib/platform/links'
import { serverUrl } from '@/lib/network/server-url'
import { share } from '@/components/animal/detail/actions'

export function ShareButton({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const title = `${useAnimalWords(animal).breed} · ${animal.shelter.name}`
  const url = `${useAbout()?.publicUrl ?? serverUrl}/${animalPath(animal.noticeNo)}`
  return (
    <IconButton icon={Share2} label={t('detail.share')} onPress={() => void share(title, url)} />
  )
}
