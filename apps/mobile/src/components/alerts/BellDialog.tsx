import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Problem } from '@/components/ui/Problem'
import { Text } from '@/components/ui/Text'
import type { SearchAlert } from '@/hooks/alerts/use-search-alert'
import { useSearchName } from '@/hooks/alerts/use-search-name'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { WeeklyEstimate } from './WeeklyEstimate'

interface Props {
  readonly alert: SearchAlert
  readonly onClose: () => void
}

export function BellDialog({ alert, onClose }: Props) {
  const { t } = useTranslation()
  const online = useOnline()
  const { search, isOn, isFull, turnOn, turnOff } = alert
  const name = useSearchName(search)
  const problem = online ? !isOn && isFull && t('errors.subscription_limit') : t('alerts.offline')

  return (
    <Dialog title={t(isOn ? 'alerts.bell.on' : 'alerts.bell.off')} onClose={onClose}>
      <Text variant="bodyStrong" color="brandText">
        {name}
      </Text>
      <WeeklyEstimate search={search} />
      {problem && <Problem text={problem} />}
      <Button
        variant={isOn ? 'secondary' : 'primary'}
        label={t(isOn ? 'alerts.bell.remove' : 'alerts.searches.add')}
        disabled={Boolean(problem)}
        onPress={() => {
          onClose()
          if (isOn) void turnOff()
          else turnOn()
        }}
      />
      <Button variant="quiet" label={t('common.close')} onPress={onClose} />
    </Dialog>
  )
}
