import type { UseQueryResult } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'
import { ScrollView, StyleSheet } from 'react-native'
import { BrowseButton } from '@/components/animal/BrowseButton'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useTranslation } from '@/i18n'
import { failureCode } from '@/lib/network/api'
import { isBadLink } from '@/lib/sharing/bad-link'
import { CARD_PHOTO_HEIGHT, spacing } from '@/theme'

interface Props {
  readonly subject: 'animal' | 'shelter'
  readonly title: string
  readonly query: UseQueryResult
}

/** The screen of an animal or a shelter that is still loading, or could not be loaded. */
export function Pending({ subject, title, query }: Props) {
  const { t } = useTranslation()
  const words = subject === 'animal' ? 'detail' : 'shelter'

  function content() {
    if (!query.isError) {
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={CARD_PHOTO_HEIGHT} />
          <SkeletonBlock height={32} width="50%" />
          <SkeletonBlock height={CARD_PHOTO_HEIGHT} />
        </Skeleton>
      )
    }
    if (failureCode(query.error) === 'not_found' || isBadLink(query.error)) {
      return (
        <Message
          icon={SearchX}
          title={t(`${words}.notFound.title`)}
          text={t(`${words}.notFound.text`)}
        >
          <BrowseButton />
        </Message>
      )
    }
    return <ErrorMessage error={query.error} onRetry={query.refetch} />
  }

  return (
    <Screen title={title}>
      <ScrollView tabIndex={0}>{content()}</ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, padding: spacing.lg } })
