import type { Animal } from '@adoption/shared'
import MapIcon from 'lucide-react-native/icons/map'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SampleDataBadge } from '@/components/animal/SampleDataBadge'
import { StaleNotice } from '@/components/animal/StaleNotice'
import { StatusBadge } from '@/components/animal/StatusBadge'
import { AnimalFacts } from '@/components/animal/detail/AnimalFacts'
import { AnimalPending } from '@/components/animal/detail/AnimalPending'
import { ContactButtons } from '@/components/shelter/ContactButtons'
import { DetailLayout } from '@/components/animal/detail/DetailLayout'
import { KeyFacts } from '@/components/animal/detail/KeyFacts'
import { OpenInApp } from '@/components/sharing/OpenInApp'
import { ShareButton } from '@/components/sharing/ShareButton'
import { ShelterFacts } from '@/components/shelter/ShelterFacts'
import { ShelterNotes } from '@/components/animal/detail/ShelterNotes'
import { PhotoCarousel } from '@/components/gallery/PhotoCarousel'
import { Advice } from '@/components/notice/Advice'
import { CountdownBadge } from '@/components/notice/CountdownBadge'
import { NoticeCard } from '@/components/notice/NoticeCard'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { HeartButton } from '@/components/wishlist/HeartButton'
import { useAnimal } from '@/hooks/animal/use-animal'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useOnline } from '@/hooks/network/use-online'
import { useLanguage } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import type { ScreenProps } from '@/lib/navigation/routes'
import { showFailure } from '@/store/ui/toast'
import { spacing, useLargeText } from '@/theme'

export function AnimalDetailScreen({ route, navigation }: ScreenProps<'AnimalDetail'>) {
  const { t } = useTranslation()
  const { animal, syncedAt, query } = useAnimal(route.params.noticeNo)
  if (!animal) return <AnimalPending title={t('detail.title')} query={query} />
  return (
    // A link can give this screen another animal, which starts at its top.
    <Detail
      key={animal.noticeNo}
      animal={animal}
      syncedAt={syncedAt}
      onPull={() => query.refetch({ throwOnError: true }).catch(showFailure)}
      onOpenMap={() => navigation.navigate('ShelterMap', route.params)}
    />
  )
}

interface Props {
  readonly animal: Animal
  readonly syncedAt: string | null
  readonly onPull: () => Promise<unknown>
  readonly onOpenMap: () => void
}

function Detail({ animal, syncedAt, onPull, onOpenMap }: Props) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { breed } = useAnimalWords(animal)
  const largeText = useLargeText()
  const online = useOnline()
  const advice = <Advice animal={animal} />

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
          {!largeText && advice}
          <ContactButtons
            shelter={animal.shelter}
            beside={{ icon: MapIcon, label: t('detail.map'), onPress: onOpenMap }}
          />
        </>
      }
    >
      <DetailLayout
        onPull={onPull}
        photos={<PhotoCarousel photos={animal} kind={animal.kind} />}
        belowPhotos={
          <>
            <View style={styles.badges}>
              <CountdownBadge animal={animal} />
              <StatusBadge standing={animal} large />
              <SampleDataBadge />
            </View>
            <StaleNotice
              syncedAt={online ? syncedAt : (syncedAt ?? animal.updatedAt)}
              always={!online}
            />
            <KeyFacts animal={animal} />
            <AnimalFacts animal={animal} />
          </>
        }
      >
        <ShelterNotes animal={animal} />
        <NoticeCard animal={animal} />
        {largeText && advice}
        <ShelterFacts animal={animal} />
        <OpenInApp noticeNo={animal.noticeNo} />
        <Text variant="caption" color="textSecondary">
          {syncedAt && `${t('detail.checked', { ago: formatAgo(syncedAt, language) })} `}
          {t('common.credit')}
        </Text>
      </DetailLayout>
    </Screen>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
})
