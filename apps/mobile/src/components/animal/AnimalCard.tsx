import { isInCare, type Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CardPhoto } from '@/components/gallery/CardPhoto'
import { CountdownBadge } from '@/components/notice/CountdownBadge'
import { Tappable, type TappableProps } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { HeartButton } from '@/components/wishlist/HeartButton'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useLanguage } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useToday } from '@/store/device/today'
import { CARD_PHOTO_HEIGHT, cardSurface, makeStyles, spacing, TOUCH_TARGET } from '@/theme'
import { StatusBadge } from './StatusBadge'

interface Props extends Pick<TappableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  readonly animal: Animal
  /** Shown below the facts, outside the area that opens the animal. */
  readonly footer?: ReactNode
}

const line = (...parts: string[]) => parts.filter(Boolean).join(' · ')

export const AnimalCard = memo(function AnimalCard({ animal, footer, ...actions }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const words = useAnimalWords(animal)
  const closed = !isInCare(animal)

  const date = formatDay(animal.foundDate, useLanguage(), useToday())
  const traits = line(words.kind, words.sex, words.born, words.weight)
  const origin = line(t('animal.found', { date }), usePlaceName(animal.regionCode))

  return (
    <View testID="animal-card" style={styles.card}>
      <Tappable
        {...actions}
        shrink={0}
        onPress={() => navigation.navigate('AnimalDetail', { noticeNo: animal.noticeNo })}
      >
        <View style={[styles.photo, closed && styles.greyed]}>
          <CardPhoto animal={animal} />
        </View>
        <View style={styles.countdown}>
          <CountdownBadge animal={animal} />
        </View>
        <View style={styles.facts}>
          <View style={styles.titleRow}>
            <Text variant="heading" color={closed ? 'textSecondary' : 'text'} style={styles.title}>
              {words.breed}
            </Text>
            <StatusBadge standing={animal} />
          </View>
          <Text variant="small" color={closed ? 'textSecondary' : 'text'}>
            {traits}
          </Text>
          <Text variant="small" color="textSecondary">
            {origin}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {animal.shelter.name}
          </Text>
        </View>
      </Tappable>
      <View style={styles.heart}>
        <HeartButton animal={animal} onPhoto />
      </View>
      {footer}
    </View>
  )
})

const useStyles = makeStyles(colors => ({
  card: {
    ...cardSurface(colors),
    flexGrow: 1,
    overflow: 'hidden',
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)',
  },
  photo: { height: CARD_PHOTO_HEIGHT, backgroundColor: colors.muted },
  greyed: { opacity: 0.5, filter: 'grayscale(1)' },
  countdown: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: TOUCH_TARGET + spacing.xl,
    alignItems: 'flex-start',
  },
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  facts: { gap: 2, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}))
