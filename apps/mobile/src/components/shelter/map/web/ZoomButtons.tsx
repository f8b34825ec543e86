import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n'
import { cardSurface, makeStyles, radius, spacing } from '@/theme'

export function ZoomButtons({ onZoom }: { readonly onZoom: (by: number) => void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.buttons}>
      <IconButton icon={Plus} label={t('shelter.map.zoomIn')} onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label={t('shelter.map.zoomOut')} onPress={() => onZoom(-1)} />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  buttons: {
    ...cardSurface(colors),
    position: 'absolute',
    bottom: spacing.lg,
    left: spacing.lg,
    borderRadius: radius.control,
  },
}))
