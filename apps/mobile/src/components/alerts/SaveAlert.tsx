import { searchKey } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Problem } from '@/components/ui/Problem'
import { useSaveSubscription, type AlertDraft } from '@/hooks/alerts/use-subscriptions'
import { useOnline } from '@/hooks/network/use-online'
import { describeFailure, useTranslation } from '@/i18n'
import { spacing, useLargeText } from '@/theme'
import { WeeklyEstimate } from './WeeklyEstimate'

interface Props extends Readonly<AlertDraft> {
  readonly onSaved: () => void
}

/** The foot of the sheet in which an alert is made or changed. */
export function SaveAlert({ id, filter, onSaved }: Props) {
  const { t } = useTranslation()
  const online = useOnline()
  const largeText = useLargeText()
  const { save, isPending, error, variables } = useSaveSubscription()
  const wasRefused = error && variables && searchKey(variables.filter) === searchKey(filter)
  const problem = online ? wasRefused && describeFailure(error) : t('alerts.offline')

  return (
    <View style={styles.footer}>
      {problem ? <Problem text={problem} /> : !largeText && <WeeklyEstimate search={filter} />}
      <Button
        label={t(id ? 'common.save' : 'alerts.searches.add')}
        disabled={!online}
        busy={isPending}
        onPress={() => save({ id, filter }, { onSuccess: onSaved })}
      />
    </View>
  )
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } })
