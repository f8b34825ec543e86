import { servicePageNames } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { TextButton } from '@/components/ui/TextButton'
import { openPage } from '@/hooks/account/open-page'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'

export function PageLinks() {
  const { t } = useTranslation()
  return (
    <View style={styles.links}>
      {servicePageNames.map(page => (
        <TextButton
          key={page}
          color="textSecondary"
          label={t(`account.pages.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
})
