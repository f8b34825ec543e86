import { isInCare, type Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import { use, type ReactNode } from 'react'
import { View } from 'react-native'
import { CardPhoto } from '@/components/gallery/CardPhoto'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { HeartButton } from '@/components/wishlist/HeartButton'
import { useTranslation } from '@/i18n'
import { cardSurface, makeStyles, spacing } from '@/theme'
import { CardLine } from './CardLine'
import { CompactCards, photoFrame } from './compact'

export interface CardProps extends Pick<
  TappableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  readonly animal: Animal
  /** Shown below the facts, outside the area that opens the animal. */
  readonly footer?: ReactNode
}

interface Props extends CardProps {
  readonly title: string
  readonly countdown: ReactNode
  /** The words below the title. */
  readonly highlights: string[]
  readonly children: ReactNode
}

/** What every animal's card has: its photo, countdown, heart and title. */
export function CardFrame({
  animal,
  title,
  countdown,
  highlights,
  footer,
  children,
  ...actions
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const compact = use(CompactCards)
  const closed = !isInCare(animal)

  return (
    <View testID="animal-card" style={styles.card}>
      <Tappable
        {...actions}
        shrink={0}
        onPress={() => navigation.navigate('AnimalDetail', { noticeNo: animal.noticeNo })}
        style={styles.opener}
      >
        <View style={[styles.photo, photoFrame(compact)]}>
          <View style={[styles.fill, closed && styles.greyed]}>
            <CardPhoto animal={animal} />
          </View>
          <View style={styles.countdown}>{countdown}</View>
        </View>
        <View style={[styles.facts, !compact && styles.roomy]}>
          <Text
            variant={compact ? 'smallStrong' : 'heading'}
            color={closed ? 'textSecondary' : 'text'}
          >
            {title}
          </Text>
          <CardLine strong color={closed ? 'textSecondary' : 'brandText'} facts={highlights} />
          {animal.missingSince && !closed ? (
            <CardLine strong color="danger" facts={[t('browse.card.missing')]} />
          ) : null}
          {children}
        </View>
      </Tappable>
      <HeartButton animal={animal} onPhoto style={styles.heart} />
      {footer}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  card: { ...cardSurface(colors), flexGrow: 1, overflow: 'hidden' },
  opener: { flexGrow: 1 },
  photo: { backgroundColor: colors.muted },
  fill: { position: 'absolute', inset: 0 },
  greyed: { opacity: 0.5, filter: 'grayscale(1)' },
  // At the foot of the photo, since faces are near its top.
  countdown: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
  heart: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  facts: { flexGrow: 1, gap: 2, padding: 10, paddingTop: spacing.sm },
  roomy: { padding: spacing.lg, paddingTop: spacing.md },
}))
