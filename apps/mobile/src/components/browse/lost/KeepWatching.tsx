import BellPlus from 'lucide-react-native/icons/bell-plus'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Note } from '@/components/ui/Note'
import { TextButton } from '@/components/ui/TextButton'
import { useTapShield } from '@/components/ui/use-tap-shield'
import type { SearchAlert } from '@/hooks/alerts/use-search-alert'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'

export function KeepWatching({ alert }: { readonly alert: SearchAlert }) {
  const { t } = useTranslation()
  const online = useOnline()
  const { isOn, isBusy, turnOn, turnOff } = alert
  const { once, shield } = useTapShield()
  const flip = () => once(() => void (isOn ? turnOff() : turnOn()))

  return (
    <View>
      {isOn ? (
        <View style={styles.watching}>
          <Note icon={BellRing} variant="smallStrong" color="success" text={t('lost.watching')} />
          <TextButton label={t('lost.stop')} disabled={!online || isBusy} onPress={flip} />
        </View>
      ) : (
        <Button
          icon={BellPlus}
          label={t('lost.watch')}
          disabled={!online}
          busy={isBusy}
          onPress={flip}
        />
      )}
      {shield}
    </View>
  )
}

const styles = StyleSheet.create({
  watching: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
