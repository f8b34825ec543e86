import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/hooks/ui/use-announcement'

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
