import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/IconButton'
import { photoUrl, type Photo } from '@/lib/gallery/photos'
import { showToast } from '@/store/ui/toast'

/** The share sheet takes only local files. */
async function sharePhoto(photo: Photo) {
  const copy = new File(Paths.cache, 'photo.webp')
  await File.downloadFileAsync(photoUrl(photo, 'full'), copy, { idempotent: true })
  await shareAsync(copy.uri, { mimeType: 'image/webp', UTI: 'org.webmproject.webp' })
}

export function SharePhotoButton({ photo }: { readonly photo: Photo }) {
  const { t } = useTranslation()
  const [busy, setBusy] = useState(false)

  function share() {
    setBusy(true)
    sharePhoto(photo)
      .catch(() => showToast(t('gallery.shareFailed')))
      .finally(() => setBusy(false))
  }

  return (
    <IconButton
      icon={Share}
      label={t('gallery.share')}
      color="onScrim"
      disc="scrim"
      disabled={busy}
      onPress={share}
    />
  )
}
