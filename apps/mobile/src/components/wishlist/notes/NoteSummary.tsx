import type { NoteContent } from '@adoption/shared'
import { View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { makeStyles, spacing } from '@/theme'

const looks = {
  called: { fill: 'muted', ink: 'text' },
  visitPlanned: { fill: 'successTint', ink: 'success' },
} as const

/** All of a text is laid out, however few of its lines show. */
const startOf = (text: string) => text.replace(/^(.{120}).+/su, '$1…')

interface Props {
  readonly note: NoteContent
  /** Shortens each text, and sets it smaller. */
  readonly lines?: number
}

export function NoteSummary({ note: { step, texts }, lines }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.summary}>
      {step !== 'interested' && <Badge label={t(`wishlist.note.steps.${step}`)} {...looks[step]} />}
      {texts.map(text => (
        <View key={text} style={[styles.text, texts.length > 1 && styles.oneOfSeveral]}>
          <Text variant={lines ? 'caption' : 'body'} numberOfLines={lines}>
            {lines ? startOf(text) : text}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  summary: { alignItems: 'flex-start', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
  oneOfSeveral: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.outline },
}))
