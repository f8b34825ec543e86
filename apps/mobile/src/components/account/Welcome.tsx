import Bell from 'lucide-react-native/icons/bell'
import Heart from 'lucide-react-native/icons/heart'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { makeStyles, radius, spacing } from '@/theme'

const reasons = [
  ['wishlist', Heart],
  ['alerts', Bell],
  ['feed', MessagesSquare],
] as const

/** Says which app this is, and what an account adds to it. */
export function Welcome() {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.welcome}>
      <View style={styles.brand}>
        <View style={styles.mark}>
          <Icon icon={PawPrint} size={28} color="onBrand" />
        </View>
        <Text variant="title" level={2} style={styles.name}>
          {t('common.appName')}
        </Text>
      </View>
      {reasons.map(([reason, icon]) => (
        <Note key={reason} icon={icon} color="textSecondary" text={t(`account.why.${reason}`)} />
      ))}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  welcome: { gap: spacing.sm, marginBottom: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  mark: { padding: spacing.sm, borderRadius: radius.control, backgroundColor: colors.brand },
  name: { flex: 1 },
}))
