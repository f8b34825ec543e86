import { FilterSheet } from '@/components/browse/sheet'
import type { AlertDraft } from '@/hooks/alerts/use-subscriptions'
import { useTranslation } from '@/i18n'
import { showSection } from '@/store/alerts/section'
import { SaveAlert } from './SaveAlert'

interface Props extends Readonly<AlertDraft> {
  readonly onClose: () => void
}

export function AlertSheet({ id, filter, onClose }: Props) {
  const { t } = useTranslation()

  function showSaved() {
    onClose()
    showSection('settings')
  }

  return (
    <FilterSheet
      filter={filter}
      title={t(id ? 'alerts.searches.editing' : 'alerts.searches.new')}
      omit={['sort', 'stage']}
      footer={draft => <SaveAlert id={id} filter={draft} onSaved={showSaved} />}
      onClose={onClose}
    />
  )
}
