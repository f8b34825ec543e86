import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RegionKindPicker } from '@/components/browse/sheet/RegionKindPicker'
import { Sheet } from '@/components/ui/Sheet'
import type { AlertDraft } from '@/hooks/alerts/use-subscriptions'
import { showSection } from '@/store/alerts/section'
import { SaveAlert } from './SaveAlert'

interface Props extends Readonly<AlertDraft> {
  readonly onClose: () => void
}

export function AlertSheet({ id, filter, onClose }: Props) {
  const { t } = useTranslation()
  const [draft, setDraft] = useState(filter)

  function showSaved() {
    onClose()
    showSection('settings')
  }

  return (
    <Sheet
      title={t(id ? 'alerts.searches.editing' : 'alerts.searches.new')}
      onClose={onClose}
      footer={<SaveAlert id={id} filter={draft} onSaved={showSaved} />}
    >
      <RegionKindPicker
        value={{ kind: draft.kind, region: draft.region[0] }}
        onChange={({ kind, region }) =>
          setDraft({ ...draft, kind, region: region ? [region] : [] })
        }
      />
    </Sheet>
  )
}
