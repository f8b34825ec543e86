import type { Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import MapIcon from 'lucide-react-native/icons/map'
import type { ReactNode } from 'react'
import { AnimalDetail } from '@/components/animal/detail/AnimalDetail'
import { Pending } from '@/components/animal/detail/Pending'
import { ShareButton } from '@/components/sharing/ShareButton'
import { CallBrief } from '@/components/shelter/call/CallBrief'
import { ContactButtons } from '@/components/shelter/call/ContactButtons'
import { Screen } from '@/components/ui/Screen'
import { HeartButton } from '@/components/wishlist/HeartButton'
import { useAnimal } from '@/hooks/animal/use-animal'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { usePosterUntil } from '@/hooks/sharing/use-poster-until'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { showFailure } from '@/store/ui/toast'
import { useLargeText } from '@/theme'

export function AnimalDetailScreen({ route }: ScreenProps<'AnimalDetail'>) {
  const { t } = useTranslation()
  const { animal, syncedAt, query } = useAnimal(route.params.noticeNo)
  usePosterUntil(animal !== undefined || query.isError)
  if (!animal) return <Pending subject="animal" title={t('detail.title')} query={query} />
  return (
    // A link can give this screen another animal, which starts at its top.
    <Frame key={animal.noticeNo} animal={animal}>
      <AnimalDetail
        animal={animal}
        syncedAt={syncedAt}
        onPull={() => query.refetch({ throwOnError: true }).catch(showFailure)}
      />
    </Frame>
  )
}

function Frame({ animal, children }: { readonly animal: Animal; readonly children: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { breed } = useAnimalWords(animal)
  const largeText = useLargeText()
  const openMap = () => navigation.navigate('ShelterMap', { noticeNo: animal.noticeNo })

  return (
    <Screen
      wide
      title={breed}
      actions={
        <>
          <ShareButton animal={animal} />
          <HeartButton animal={animal} />
        </>
      }
      footer={
        <>
          {!largeText && <CallBrief animal={animal} />}
          <ContactButtons
            shelter={animal.shelter}
            beside={{ icon: MapIcon, label: t('shelter.map.open'), onPress: openMap }}
          />
        </>
      }
    >
      {children}
    </Screen>
  )
}
