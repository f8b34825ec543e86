import type { AnimalFilter } from '@adoption/shared'
import { useState } from 'react'
import { ShareSearch } from '@/components/sharing/ShareSearch'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { TextField } from '@/components/ui/TextField'
import { useFilterName } from '@/hooks/browse/use-filter-chips'
import { useTranslation } from '@/i18n'
import {
  dropSearch,
  keepSearch,
  MAX_NAME_LENGTH,
  MAX_NAMED_SEARCHES,
  useNamedSearch,
} from '@/store/browse/named-searches'
import { showToast } from '@/store/ui/toast'

interface Props {
  readonly filter: AnimalFilter
  readonly onClose: () => void
}

/** Names, renames or deletes a search. Left unnamed, it goes by its chips. */
export function NameDialog({ filter, onClose }: Props) {
  const { t } = useTranslation()
  const kept = useNamedSearch(filter)
  const ownWords = useFilterName(filter)
  const [text, setText] = useState(kept?.name ?? '')
  const [problem, setProblem] = useState<ReturnType<typeof keepSearch>>()

  function save() {
    const seenUntil = kept?.seenUntil ?? new Date().toISOString()
    const refusal = keepSearch({ name: text.trim() || ownWords, filter, seenUntil })
    if (refusal) return setProblem(refusal)
    showToast(t('browse.named.saved'))
    onClose()
  }

  return (
    <Dialog title={t('browse.named.keep')} onClose={onClose}>
      <TextField
        label={t('browse.named.name')}
        placeholder={ownWords}
        hint={t('browse.named.hint')}
        error={problem && t(`browse.named.${problem}`, { most: MAX_NAMED_SEARCHES })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <Button label={t('common.save')} onPress={save} />
      <ShareSearch filter={filter} />
      {kept && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => {
            dropSearch(kept)
            onClose()
          }}
        />
      )}
      <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
