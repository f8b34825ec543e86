import { useNavigation } from '@react-navigation/native'
import Heart from 'lucide-react-native/icons/heart'
import { StyleSheet } from 'react-native'
import { AnimalGridSkeleton } from '@/components/animal/AnimalGrid'
import { Button } from '@/components/ui/Button'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import type { useWishlistTab } from '@/hooks/wishlist/use-wishlist-tab'
import { useTranslation } from '@/i18n'
import { refreshWishlist } from '@/store/wishlist/animals'
import { NotesLink } from './notes/NotesLink'

export function WishlistFooter({
  animals,
  onlyNoted,
  complete,
  failure,
}: ReturnType<typeof useWishlistTab>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!complete && failure) return <ErrorMessage error={failure} onRetry={refreshWishlist} />
  if (!complete) return <AnimalGridSkeleton rows={animals.length > 0 ? 1 : 2} />
  return (
    <>
      {animals.length === 0 && (
        <Message icon={Heart} title={t('wishlist.empty.title')} text={t('wishlist.empty.text')}>
          <Button
            label={t('wishlist.empty.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Animals' })}
          />
        </Message>
      )}
      {onlyNoted.length > 0 && (
        <NotesLink
          label={t('wishlist.note.others', { count: onlyNoted.length })}
          noticeNos={onlyNoted}
          style={styles.link}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } })
