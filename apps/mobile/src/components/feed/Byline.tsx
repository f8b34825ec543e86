import type { Comment } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { spacing } from '@/theme'

interface Props {
  readonly of: Pick<Comment, 'authorNickname' | 'createdAt'> & { editedAt?: string | null }
}

export function Byline({ of: { authorNickname, createdAt, editedAt } }: Props) {
  const { t, language } = useTranslation()
  const time = formatAgo(createdAt, language)
  return (
    <View style={styles.byline}>
      <Text variant="bodyStrong" style={styles.part}>
        {authorNickname}
      </Text>
      <Text variant="small" color="textSecondary" style={styles.part}>
        {editedAt ? `${time} · ${t('feed.edited')}` : time}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  part: { flexShrink: 1 },
})
