import type { Shelter } from '@adoption/shared'
import Copy from 'lucide-react-native/icons/copy'
import { StyleSheet, View } from 'react-native'
import { copyText } from '@/components/animal/detail/actions'
import { Facts } from '@/components/animal/detail/Facts'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useShelterFacts } from '@/hooks/shelter/use-shelter-facts'
import { useTranslation } from '@/i18n'
import { spacing, useLargeText } from '@/theme'
import { OpeningLine } from './call/OpeningLine'
import { MapPreview } from './map/MapPreview'

interface Props {
  readonly shelter: Shelter
  /** Of its animals in care, once that is known. */
  readonly total?: number
}

/** The top of a shelter's page, above its animals. */
export function ShelterHeader({ shelter, total }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  return (
    <View style={styles.header}>
      <MapPreview shelter={shelter} />
      <Facts facts={useShelterFacts(shelter)}>
        {largeText && <OpeningLine shelter={shelter} />}
        <TextButton
          icon={Copy}
          label={t('shelter.copyAddress')}
          onPress={() => void copyText(shelter.address)}
          style={styles.copy}
        />
      </Facts>
      {total ? (
        <Text variant="heading" level={2}>
          {t('shelter.inCare', { count: total })}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.sm, paddingTop: 0 },
  copy: { marginVertical: -spacing.sm },
})
