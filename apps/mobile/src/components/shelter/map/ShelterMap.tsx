import type { Shelter } from '@adoption/shared'
import Copy from 'lucide-react-native/icons/copy'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { ScrollView, View } from 'react-native'
import { copyText } from '@/components/animal/detail/actions'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { makeStyles, readingColumn, spacing } from '@/theme'
import { VisitBar } from '../VisitBar'
import { pinOf } from './pin'
import { PinMap } from './PinMap'

export function ShelterMap({ shelter }: { readonly shelter: Shelter }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { name, address } = shelter
  const pin = pinOf(shelter)

  return (
    <Screen wide title={t('shelter.map.title')} footer={<VisitBar shelter={shelter} />}>
      {pin ? (
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.map}>
            <PinMap {...pin} />
          </View>
          <View style={styles.place}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="small" selectable>
              {address}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('shelter.map.rough')}
            </Text>
          </View>
        </ScrollView>
      ) : (
        <ScrollView>
          <Message icon={MapPinOff} title={name} text={t('shelter.map.none')}>
            <Text variant="bodyStrong" selectable style={styles.centred}>
              {address}
            </Text>
            <Button
              variant="secondary"
              icon={Copy}
              label={t('shelter.copyAddress')}
              onPress={() => void copyText(address)}
            />
          </Message>
        </ScrollView>
      )}
    </Screen>
  )
}

const useStyles = makeStyles(colors => ({
  centred: { textAlign: 'center' },
  content: { flexGrow: 1, backgroundColor: colors.card },
  // Large text scrolls, where it would otherwise squeeze the map away.
  map: { flexGrow: 1, minHeight: 240, borderBottomWidth: 1, borderColor: colors.border },
  place: { ...readingColumn, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
