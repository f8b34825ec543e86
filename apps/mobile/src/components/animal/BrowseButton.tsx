import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'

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
