import type { AlertPrefs, AlertPrefsChange } from '@adoption/shared'
import { Pressable, StyleSheet, Switch } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useSetAlertPrefs } from '@/hooks/alerts/use-alert-settings'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { spacing, useColors } from '@/theme'

interface Props {
  readonly name: keyof AlertPrefsChange
  readonly prefs: AlertPrefs
}

export function AlertSwitch({ name, prefs }: Props) {
  const { t } = useTranslation()
  const { brand, outline, onScrim } = useColors()
  const online = useOnline()
  const setPrefs = useSetAlertPrefs()
  const on = setPrefs.isPending ? setPrefs.variables[name] : prefs[name]
  const flip = () => setPrefs.mutate({ [name]: !on })
  // The second is the web's name for the colour while on.
  const thumb = { thumbColor: onScrim, activeThumbColor: onScrim }

  return (
    <Card style={styles.row}>
      {/* The words widen the target. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={online ? flip : undefined}
        style={styles.words}
      >
        <Text variant="bodyStrong">{t(`alerts.${name}.title`)}</Text>
        <Text variant="small" color="textSecondary">
          {t(`alerts.${name}.text`)}
        </Text>
      </Pressable>
      <Switch
        {...thumb}
        // A phone's switch takes no `aria-label`.
        accessibilityLabel={t(`alerts.${name}.title`)}
        value={on}
        disabled={!online}
        trackColor={{ true: brand, false: outline }}
        onValueChange={flip}
        style={!online && styles.disabled}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  words: { flex: 1 },
  disabled: { opacity: 0.45 },
})
