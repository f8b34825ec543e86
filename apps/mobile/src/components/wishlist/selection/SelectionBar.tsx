import type { Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Columns from 'lucide-react-native/icons/columns-2'
import Share from 'lucide-react-native/icons/share-2'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { useShareAnimals } from '@/hooks/sharing/use-share'
import { COMPARED } from '@/hooks/wishlist/use-compared-facts'
import { useTranslation } from '@/i18n'
import { keysOf } from '@/store/animal/copies'
import { spacing } from '@/theme'

/** What can be done with the chosen animals. Each action has its own limits. */
export function SelectionBar({ animals }: { readonly animals: Animal[] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const share = useShareAnimals()
  const count = animals.length
  const comparable = count >= COMPARED.least && count <= COMPARED.most
  const status = [
    count > 0 && t('wishlist.selection.count', { count }),
    !comparable && t('wishlist.compare.hint', COMPARED),
  ]
  return (
    <>
      <Text aria-live="polite" variant="small" color="textSecondary">
        {status.filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.actions}>
        <Button
          icon={Columns}
          label={t('wishlist.compare.title')}
          disabled={!comparable}
          onPress={() => navigation.navigate('Compare', { animals: keysOf(animals) })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={t('sharing.share')}
          disabled={count === 0}
          onPress={() => share(animals)}
          style={styles.action}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
})
