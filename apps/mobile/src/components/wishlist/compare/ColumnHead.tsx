import type { Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import { useWindowDimensions } from 'react-native'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { Portrait } from '../Portrait'

/** The photos stay in view, so they take no more of the window's height than this. */
const TALLEST = 0.22

interface Props {
  readonly animal: Animal
}

export function ColumnPhoto({ animal }: Props) {
  const navigation = useNavigation()
  const { title } = useAnimalWords(animal)
  const maxWidth = useWindowDimensions().height * TALLEST
  return (
    <Tappable
      aria-label={title}
      onPress={() => navigation.navigate('AnimalDetail', { noticeNo: animal.noticeNo })}
    >
      <Portrait animal={animal} size="grid" style={{ maxWidth }} />
    </Tappable>
  )
}

export function ColumnTitle({ animal }: Props) {
  return <Text variant="smallStrong">{useAnimalWords(animal).title}</Text>
}
