import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n'
import { photoUrl, type Photo } from '@/lib/gallery/photos'
import { showToast } from '@/store/ui/toast'

/** The share sheet takes only local files. */
async function download(photo: Photo): Promise<File> {
  const copy = new File(Paths.cache, 'photo.webp')
  try {
    await File.downloadFileAsync(photoUrl(photo, 'full'), copy, { idempotent: true })
    return copy
  } catch (error) {
    if (!photo.former) throw error
    return download(photo.former)
  }
}

export function SharePhotoButton({ photo }: { readonly photo: Photo }) {
  const { t } = useTranslation()
  const [busy, setBusy] = useState(false)

  function share() {
    setBusy(true)
    download(photo)
      .then(({ uri }) => shareAsync(uri, { mimeType: 'image/webp', UTI: 'org.webmproject.webp' }))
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
