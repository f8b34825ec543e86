import { ProgressBar } from '@/components/ui/ProgressBar'
import { useTranslation } from '@/i18n'

export function UploadProgress({ share }: { readonly share: number }) {
  const { t } = useTranslation()
  return (
    <ProgressBar
      accessible
      role="progressbar"
      aria-label={t('feed.compose.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * share)}
      share={share}
    />
  )
}
