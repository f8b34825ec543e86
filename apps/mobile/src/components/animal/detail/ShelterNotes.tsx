import { tags, type Animal, type Tag } from '@adoption/shared'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'

const NOTES = ['specialMarks', 'temperament', 'healthNotes'] as const
const CAUTIONS: Tag[] = ['mayBite', 'needsCare']
const caution = { fill: 'highlight', ink: 'onHighlight' } as const

/** The tags, with the shelter's own words that they were read from. */
export function ShelterNotes({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const written = NOTES.filter(name => animal[name])
  const read = tags.filter(tag => animal.tags.includes(tag))
  // A chip may be known from the record's number alone.
  const source = read.includes('microchip') ? 'noteAndRecord' : 'note'

  return (
    <Card style={styles.card}>
      <Note
        icon={NotebookPen}
        variant="smallStrong"
        color="textSecondary"
        text={t(`detail.notes.${written.length + read.length > 0 ? source : 'none'}`)}
      />
      {read.length > 0 && (
        <View style={styles.tags}>
          {read.map(tag => (
            <Badge
              key={tag}
              label={t(`facets.tag.values.${tag}`)}
              {...(CAUTIONS.includes(tag) && caution)}
            />
          ))}
        </View>
      )}
      {written.map(name => (
        <View key={name}>
          {name !== 'specialMarks' && (
            <Text variant="caption" color="textSecondary">
              {t(`detail.fact.${name}`)}
            </Text>
          )}
          <Text selectable accessibilityLanguage="ko">
            {animal[name]}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
})
