import { useNavigation } from '@react-navigation/native'
import { Button } from '@/components/ui/Button'
import { useTranslation } from '@/i18n'

/** The way from a dead end to the list. */
export function BrowseButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      label={t('list.notFound.browse')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Animals' }, { pop: true })}
    />
  )
}
