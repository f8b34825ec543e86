import type { Animal } from '@adoption/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/use-animal-words'
import { makeStyles, radius, spacing } from '@/theme'

interface Props extends TappableProps {
  readonly animal: Animal
}

export function AnimalRow({ animal, style, ...props }: Props) {
  const styles = useStyles()
  const { breed, status } = useAnimalWords(animal)
  return (
    <Tappable shrink={0.02} {...props} style={[styles.row, style]}>
      <Icon icon={PawPrint} color="brandText" />
      <View style={styles.words}>
        <Text variant="smallStrong">{`${breed} · ${status}`}</Text>
        <Text variant="caption" color="textSecondary">
          {animal.displayNoticeNo}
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  words: { flex: 1 },
}))
