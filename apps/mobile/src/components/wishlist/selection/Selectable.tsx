import type { Animal } from '@adoption/shared'
import Check from 'lucide-react-native/icons/check'
import Circle from 'lucide-react-native/icons/circle'
import { use, type ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { SelectionContext, type Selection } from '@/hooks/wishlist/use-selection'
import { makeStyles, radius, spacing, TOUCH_TARGET } from '@/theme'

const BORDER = 3
/** `inert` keeps a browser's keyboard out of it too. */
const COVERED = { 'aria-hidden': true, inert: true }

interface Props {
  readonly animal: Animal
  readonly children: ReactNode
}

/** While animals are being chosen, the whole card is one checkbox, with its tick over the heart. */
export function Selectable({ animal, children }: Props) {
  const styles = useStyles()
  const selection = use(SelectionContext)
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} {...(selection && COVERED)}>
        {children}
      </View>
      {selection && <Tick animal={animal} {...selection} />}
    </View>
  )
}

function Tick({ animal, noticeNos, toggle }: Selection & { readonly animal: Animal }) {
  const styles = useStyles()
  const { title } = useAnimalWords(animal)
  const checked = noticeNos.includes(animal.noticeNo)
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={`${title}, ${animal.displayNoticeNo}`}
      shrink={0}
      onPress={() => toggle(animal.noticeNo)}
      style={[styles.cover, checked && styles.framed]}
    >
      <View style={[styles.disc, checked && styles.filled]}>
        <Icon
          icon={checked ? Check : Circle}
          size={24}
          color={checked ? 'onBrand' : 'textSecondary'}
        />
      </View>
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  fill: { flexGrow: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs + 1 - BORDER,
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: 'transparent',
  },
  framed: { borderColor: colors.brand },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.brand },
}))
