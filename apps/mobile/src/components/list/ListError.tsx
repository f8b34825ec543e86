import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { lastSavedFilter } from '@/hooks/api/use-animals'
import { NO_FILTER } from '@/lib/filter'
import { saveSearch } from '@/store/saved-search'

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
