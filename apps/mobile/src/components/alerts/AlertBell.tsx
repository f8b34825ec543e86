import type { AnimalFilter } from '@adoption/shared'
import BellPlus from 'lucide-react-native/icons/bell-plus'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useState } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { useSearchAlert } from '@/hooks/alerts/use-search-alert'
import { useTranslation } from '@/i18n'
import { BellDialog } from './BellDialog'

/** Shows whether a search has an alert, and offers to change that. */
export function AlertBell({ filter }: { readonly filter: AnimalFilter }) {
  const { t } = useTranslation()
  const alert = useSearchAlert(filter)
  const [open, setOpen] = useState(false)
  const { isOn } = alert

  return (
    <>
      <IconButton
        icon={isOn ? BellRing : BellPlus}
        color={isOn ? 'brandText' : undefined}
        filled={isOn}
        label={t(isOn ? 'alerts.bell.on' : 'alerts.bell.off')}
        disabled={alert.isBusy}
        onPress={() => setOpen(true)}
      />
      {open && <BellDialog alert={alert} onClose={() => setOpen(false)} />}
    </>
  )
}
