import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Message } from '@/components/ui/Message'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { PostList } from './PostList'

export function OwnPosts({ header }: { readonly header: ReactElement }) {
  const { t } = useTranslation()
  return (
    <PostList
      list="own"
      header={
        <>
          {header}
          <Text variant="heading" level={2} style={styles.title}>
            {t('feed.own.title')}
          </Text>
        </>
      }
      empty={<Message icon={Images} title={t('feed.own.empty')} text={t('feed.own.hint')} />}
    />
  )
}

const styles = StyleSheet.create({ title: { padding: spacing.lg, paddingTop: spacing.sm } })
