import type { Animal } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { spacing } from '@/theme'
import { Portrait } from './Portrait'

/** Which animal is meant: its face, its title and the number that its shelter knows. */
export function AnimalLine({ animal }: { readonly animal: Animal }) {
  const { title } = useAnimalWords(animal)
  return (
    <View style={styles.line}>
      <Portrait animal={animal} size="thumbnail" style={styles.photo} />
      <View style={styles.words}>
        <Text variant="smallStrong">{title}</Text>
        <Text selectable>{animal.displayNoticeNo}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 56 },
  words: { flex: 1 },
})
