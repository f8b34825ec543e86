import type { Animal } from '@adoption/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { View } from 'react-native'
import { PhotoImage } from '@/components/gallery/PhotoImage'
import { Icon } from '@/components/ui/Icon'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useCurrent } from '@/hooks/animal/use-copies'
import { photosOf } from '@/lib/gallery/photos'
import { makeStyles, radius, spacing, TOUCH_TARGET } from '@/theme'

interface Props extends TappableProps {
  readonly animal: Animal
}

export function AnimalRow({ animal: linked, style, ...props }: Props) {
  const [animal = linked] = useCurrent([linked])
  const styles = useStyles()
  const { title, status } = useAnimalWords(animal)
  const photo = photosOf(animal)[animal.coverIndex ?? 0]
  return (
    <Tappable shrink={0.02} {...props} style={[styles.row, style]}>
      <View style={styles.thumbnail}>
        <Icon icon={PawPrint} color="brandText" />
        {photo && <PhotoImage photo={photo} size="thumbnail" />}
      </View>
      <View style={styles.words}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {`${status} · ${animal.displayNoticeNo}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  words: { flex: 1 },
}))
