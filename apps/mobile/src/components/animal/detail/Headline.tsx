import { isInCare, type Animal } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { CountdownBadge } from '@/components/notice/CountdownBadge'
import { Text } from '@/components/ui/Text'
import { useAnimalWords, useDistanceText } from '@/hooks/animal/use-animal-words'
import { useHome } from '@/store/browse/saved-search'
import { spacing } from '@/theme'
import { SampleDataBadge } from '../SampleDataBadge'
import { StatusBadge } from '../StatusBadge'

export function Headline({ animal }: { readonly animal: Animal }) {
  const { title } = useAnimalWords(animal)
  const distance = useDistanceText(animal, useHome())
  return (
    <View style={styles.headline}>
      <Text variant="title" level={2}>
        {title}
      </Text>
      <View style={styles.badges}>
        <CountdownBadge animal={animal} />
        <StatusBadge standing={animal} large />
        <SampleDataBadge />
        {distance && isInCare(animal) ? (
          <Text variant="small" color="textSecondary">
            {distance}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
})
