import { isInCare, type Animal } from '@adoption/shared'
import { StackActions, useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'
import { CardPhoto } from '@/components/gallery/CardPhoto'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { makeStyles, radius, spacing } from '@/theme'

interface Props {
  readonly animal: Animal
  /** The last line, below its title and sex. */
  readonly fact: string
}

/** A small link from one animal's Detail to another's. */
export const AnimalTile = memo(function AnimalTile({ animal, fact }: Props) {
  const styles = useStyles()
  const navigation = useNavigation()
  const { title, sex } = useAnimalWords(animal)

  function open() {
    // Pushed, so that Back returns here. A second tap finds this screen already covered.
    const push = StackActions.push('AnimalDetail', { noticeNo: animal.noticeNo })
    if (navigation.isFocused()) navigation.dispatch(push)
  }

  return (
    <Tappable testID="animal-tile" onPress={open}>
      <View aria-hidden style={[styles.photo, !isInCare(animal) && styles.greyed]}>
        <CardPhoto animal={animal} bare />
      </View>
      <Text variant="captionStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {[animal.sex !== 'U' && sex, fact].filter(Boolean).join('\n')}
      </Text>
    </Tappable>
  )
})

const useStyles = makeStyles(colors => ({
  photo: {
    aspectRatio: 1,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  greyed: { opacity: 0.5, filter: 'grayscale(1)' },
}))
