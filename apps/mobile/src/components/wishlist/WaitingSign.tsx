import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useEffect, useState } from 'react'
import { Note } from '@/components/ui/Note'
import { useTranslation } from '@/i18n'

/** Most changes are confirmed sooner, and the sign would only flicker. */
const SHOWN_AFTER_MS = 700

export function WaitingSign({ count }: { readonly count: number }) {
  const { t } = useTranslation()
  const [shown, setShown] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOWN_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!shown) return null
  return (
    <Note
      role="status"
      icon={CloudUpload}
      text={t('wishlist.waiting', { count })}
      variant="caption"
      color="textSecondary"
    />
  )
}
