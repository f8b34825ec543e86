import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/ui/use-announcement'
import { useTranslation } from '@/i18n'

export function Total({ total }: { readonly total: number | undefined }) {
  const { t } = useTranslation()
  const text = total !== undefined && t('browse.total', { count: total })
  // Silent behind another screen, and on coming back to the same total.
  const [spoken, setSpoken] = useState<typeof text>(false)
  if (useIsFocused() && spoken !== text) setSpoken(text)
  useAnnouncement(spoken)
  return (
    <Text variant="bodyStrong" aria-live="polite">
      {text}
    </Text>
  )
}
