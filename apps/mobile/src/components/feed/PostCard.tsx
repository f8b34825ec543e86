import type { Post } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { View } from 'react-native'
import { PhotoCarousel } from '@/components/gallery/PhotoCarousel'
import { Badge } from '@/components/ui/Badge'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { cardSurface, makeStyles, spacing, TOUCH_TARGET } from '@/theme'
import { AnimalRow } from './AnimalRow'
import { Byline } from './Byline'
import { PostReactions } from './PostReactions'

const LINES_IN_LIST = 4

interface Props {
  readonly post: Post
  /** Given on the post's own screen, where the text is whole and a photo opens the viewer. */
  readonly onComments?: () => void
}

export function PostCard({ post, onComments }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { id, text, hidden, linkedAnimal } = post
  const open = () => navigation.navigate('PostDetail', { postId: id })
  const inList = !onComments

  const words = (
    <>
      <Byline of={post} />
      {text !== '' && (
        <Text selectable={!inList} numberOfLines={inList ? LINES_IN_LIST : undefined}>
          {text}
        </Text>
      )}
    </>
  )

  return (
    <View testID="post" style={styles.card}>
      <PhotoCarousel photos={post} onPress={inList ? open : undefined} />
      {hidden && (
        <View style={styles.review}>
          <Badge icon={EyeOff} label={t('feed.underReview')} fill="highlight" ink="onHighlight" />
          <Text variant="small" color="textSecondary">
            {t('feed.underReviewHint')}
          </Text>
        </View>
      )}
      {inList ? (
        <Tappable shrink={0.01} onPress={open} style={styles.words}>
          {words}
        </Tappable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {linkedAnimal && (
        <AnimalRow
          role="link"
          animal={linkedAnimal}
          onPress={() => navigation.navigate('AnimalDetail', { noticeNo: linkedAnimal.noticeNo })}
          style={styles.animal}
        />
      )}
      <PostReactions post={post} onComments={onComments ?? open} />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  card: {
    ...cardSurface(colors),
    overflow: 'hidden',
  },
  review: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.lg, paddingBottom: 0 },
  words: {
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  animal: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}))
