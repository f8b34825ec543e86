import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { lastSavedFilter } from '@/hooks/browse/use-animals'
import { NO_FILTER } from '@/lib/browse/filter'
import { saveSearch } from '@/store/browse/saved-search'

/** A filter chosen offline has no list, so this leads back to one that the device has. */
export function ListError(props: ComponentProps<typeof ErrorMessage>) {
  const { t } = useTranslation()
  const saved = lastSavedFilter()
  return (
    <ErrorMessage {...props}>
      {saved && (
        <Button
          variant="secondary"
          label={t('browse.showSaved')}
          onPress={() => saveSearch({ ...NO_FILTER, ...saved })}
        />
      )}
    </ErrorMessage>
  )
}
