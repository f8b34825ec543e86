import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RegionKindPicker, type RegionAndKind } from '@/components/browse/sheet/RegionKindPicker'
import { Button } from '@/components/ui/Button'
import { Problem } from '@/components/ui/Problem'
import { Sheet } from '@/components/ui/Sheet'
import { useSubscribe } from '@/hooks/alerts/use-alert-settings'
import { useOnline } from '@/hooks/network/use-online'
import { describeFailure } from '@/i18n'
import { spacing } from '@/theme'

export function SubscriptionSheet({ onClose }: { readonly onClose: () => void }) {
  const { t } = useTranslation()
  const online = useOnline()
  const subscribe = useSubscribe()
  const [choice, setChoice] = useState<RegionAndKind>({ kind: 'all' })
  const { region, kind } = choice
  const problem = subscribe.isError
    ? describeFailure(subscribe.error)
    : !online && t('alerts.offline')

  const footer = (
    <View style={styles.footer}>
      {problem && <Problem text={problem} />}
      <Button
        label={t('alerts.regions.save')}
        disabled={!region || !online}
        busy={subscribe.isPending}
        onPress={() => {
          if (region) subscribe.mutate({ regionCode: region, kind }, { onSuccess: onClose })
        }}
      />
    </View>
  )

  return (
    <Sheet title={t('alerts.regions.new')} onClose={onClose} footer={footer}>
      <RegionKindPicker
        regionRequired
        value={choice}
        onChange={next => {
          subscribe.reset()
          setChoice(next)
        }}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } })
