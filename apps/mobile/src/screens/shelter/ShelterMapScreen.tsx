import Copy from 'lucide-react-native/icons/copy'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Navigation from 'lucide-react-native/icons/navigation'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { copyText, navigateTo } from '@/components/animal/detail/actions'
import { AnimalPending } from '@/components/animal/detail/AnimalPending'
import { ContactButtons } from '@/components/shelter/ContactButtons'
import { canDrawMap, PinMap } from '@/components/shelter/map/PinMap'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useAnimal } from '@/hooks/animal/use-animal'
import type { ScreenProps } from '@/lib/navigation/routes'
import { makeStyles, readingColumn, spacing } from '@/theme'

export function ShelterMapScreen({ route }: ScreenProps<'ShelterMap'>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { animal, query } = useAnimal(route.params.noticeNo)
  const title = t('detail.mapTitle')
  if (!animal) return <AnimalPending title={title} query={query} />

  const { shelter } = animal
  const { name, address, lat, lng } = shelter
  const buttons = (
    <ContactButtons
      shelter={shelter}
      beside={{
        icon: Navigation,
        label: t('detail.navigate'),
        onPress: () => void navigateTo(shelter),
      }}
    />
  )

  if (lat === null || lng === null || !canDrawMap()) {
    return (
      <Screen title={title} footer={buttons}>
        <ScrollView>
          <Message icon={MapPinOff} title={name} text={t('detail.noMap')}>
            <Text variant="bodyStrong" selectable style={styles.centred}>
              {address}
            </Text>
            <Button
              variant="secondary"
              icon={Copy}
              label={t('detail.copyAddress')}
              onPress={() => void copyText(address)}
            />
          </Message>
        </ScrollView>
      </Screen>
    )
  }

  return (
    <Screen wide title={title} footer={buttons}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.map}>
          <PinMap lat={lat} lng={lng} name={name} address={address} />
        </View>
        <View style={styles.place}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="textSecondary" selectable>
            {address}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  )
}

const useStyles = makeStyles(colors => ({
  centred: { textAlign: 'center' },
  content: { flexGrow: 1, backgroundColor: colors.card },
  // Large text scrolls, where it would otherwise squeeze the map away.
  map: { flexGrow: 1, minHeight: 240 },
  place: { ...readingColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
