import { NO_FILTER } from '@adoption/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { ScrollView, StyleSheet } from 'react-native'
import { BrowseButton } from '@/components/animal/BrowseButton'
import { Pending } from '@/components/animal/detail/Pending'
import { ChosenCardSize } from '@/components/browse/ChosenCardSize'
import { AnimalList } from '@/components/browse/list/AnimalList'
import { ShelterHeader } from '@/components/shelter/ShelterHeader'
import { VisitBar } from '@/components/shelter/VisitBar'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { useShelter } from '@/hooks/shelter/use-shelter'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { spacing } from '@/theme'

export function ShelterScreen({ route }: ScreenProps<'Shelter'>) {
  const { t } = useTranslation()
  const { shelter, query } = useShelter(route.params.shelterId)
  if (!shelter) return <Pending subject="shelter" title={t('shelter.title')} query={query} />

  return (
    <Screen wide title={shelter.name} footer={<VisitBar shelter={shelter} />}>
      {shelter.placeId ? (
        <ChosenCardSize>
          <AnimalList
            filter={{ ...NO_FILTER, shelter: [shelter.placeId] }}
            header={({ total }) => <ShelterHeader shelter={shelter} total={total} />}
            empty={
              <Message icon={PawPrint} title={t('shelter.noAnimals')}>
                <BrowseButton />
              </Message>
            }
          />
        </ChosenCardSize>
      ) : (
        // Only the server can tell which place a copy saved by 0.1.0 belongs to.
        <ScrollView contentContainerStyle={styles.alone}>
          <ShelterHeader shelter={shelter} />
        </ScrollView>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ alone: { paddingHorizontal: spacing.sm } })
