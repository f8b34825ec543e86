import Columns from 'lucide-react-native/icons/columns-2'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { CompareTable } from '@/components/wishlist/compare/CompareTable'
import { useFollowed } from '@/hooks/animal/use-copies'
import { COMPARED } from '@/hooks/wishlist/use-compared-facts'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { useAllRestored } from '@/store/animal/storage/restore'

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const { t } = useTranslation()
  const restored = useAllRestored()
  const noticeNos = [...new Set(route.params?.animals)].slice(0, COMPARED.most)
  const animals = useFollowed(noticeNos).flatMap(copy => copy?.animal ?? [])
  const enough = animals.length >= COMPARED.least

  return (
    <Screen title={t('wishlist.compare.title')}>
      {enough && <CompareTable animals={animals} />}
      {!enough && restored && (
        <Message icon={Columns} title={t('wishlist.compare.hint', COMPARED)}>
          <Button
            label={t('wishlist.compare.open')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Wishlist' })}
          />
        </Message>
      )}
    </Screen>
  )
}
