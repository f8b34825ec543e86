import type { AnimalFilter } from '@adoption/shared'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { Button } from '@/components/ui/Button'
import { useFilterName } from '@/hooks/browse/use-filter-chips'
import { useShare } from '@/hooks/sharing/use-share'
import { useTranslation } from '@/i18n'
import { searchPath } from '@/lib/sharing/paths'

/** A search is sent in the words of its chips. The name that its owner gave it stays private. */
export function ShareSearch({ filter }: { readonly filter: AnimalFilter }) {
  const { t } = useTranslation()
  const words = useFilterName(filter)
  const share = useShare()
  // The dialog around this button dims the toast.
  const [copied, setCopied] = useState(false)
  const send = async () => setCopied((await share(words, searchPath(filter))) === 'copied')
  return (
    <Button
      variant="secondary"
      icon={Share2}
      label={t(copied ? 'sharing.copied' : 'sharing.search.share')}
      onPress={() => void send()}
    />
  )
}
