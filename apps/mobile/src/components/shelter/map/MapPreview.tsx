import type { Shelter } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { useTranslation } from '@/i18n'
import { shelterParams } from '@/lib/shelter/params'
import { cardSurface, makeStyles, radius, spacing } from '@/theme'
import { pinOf } from './pin'
import { PinMap } from './PinMap'

/** A small still map, which leaves drags to the page and opens the whole map. */
export function MapPreview({ shelter }: { readonly shelter: Shelter }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const pin = pinOf(shelter)
  if (!pin) return null
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.map}>
        <PinMap {...pin} still />
      </View>
      <Tappable
        aria-label={t('shelter.map.open')}
        shrink={0}
        onPress={() => navigation.navigate('PlaceMap', shelterParams(shelter))}
        style={[StyleSheet.absoluteFill, styles.opener]}
      >
        <View style={styles.disc}>
          <Icon icon={Maximize2} size={16} />
        </View>
      </Tappable>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  frame: { ...cardSurface(colors), height: 150, overflow: 'hidden' },
  map: { flex: 1, pointerEvents: 'none' },
  opener: { alignItems: 'flex-end', padding: spacing.sm },
  disc: { padding: spacing.sm, borderRadius: radius.round, backgroundColor: colors.muted },
}))
