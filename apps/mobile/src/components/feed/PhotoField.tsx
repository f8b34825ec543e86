import { MAX_POST_PHOTOS } from '@adoption/shared'
import { Image } from 'expo-image'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useController, type Control } from 'react-hook-form'
import { ActivityIndicator, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Problem } from '@/components/ui/Problem'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { Draft } from '@/lib/feed/post-draft'
import { photoUrl } from '@/lib/gallery/photos'
import { compressPhoto, pickPhotos, type PhotoSource } from '@/lib/feed/pick'
import { makeStyles, radius, spacing, useColors } from '@/theme'

interface Props {
  readonly control: Control<Draft>
  readonly disabled: boolean
  /** How many picked photos are still being compressed. */
  readonly preparing: number
  readonly onPreparing: (count: number) => void
}

type Refusal = 'tooManyPhotos' | 'unreadable' | 'cameraRefused'

export function PhotoField({ control, disabled, preparing, onPreparing }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const { field, fieldState } = useController({ control, name: 'photos' })
  const { value: photos, onChange } = field
  const [refusal, setRefusal] = useState<Refusal>()
  const miscount = photos.length > 0 ? 'tooManyPhotos' : 'needsPhoto'
  const problem = refusal ?? (fieldState.error && miscount)
  const locked = disabled || preparing > 0

  async function add(source: PhotoSource) {
    const room = MAX_POST_PHOTOS - photos.length
    setRefusal(room > 0 ? undefined : 'tooManyPhotos')
    if (room <= 0) return
    const picked = await pickPhotos(source, room)
    if (!picked) return setRefusal('cameraRefused')
    // Browsers and some galleries ignore the limit that they were given.
    if (picked.length > room) setRefusal('tooManyPhotos')
    const waiting = picked.slice(0, room)
    let all = photos
    for (const [done, original] of waiting.entries()) {
      onPreparing(waiting.length - done)
      const uri = await compressPhoto(original).catch(() => setRefusal('unreadable'))
      if (uri) onChange((all = [...all, { uri, onServer: false }]))
    }
    onPreparing(0)
  }

  function remove(uri: string) {
    setRefusal(undefined)
    onChange(photos.filter(photo => photo.uri !== uri))
  }

  const sourceButton = (source: PhotoSource, icon: typeof Camera) => (
    <Button
      variant="secondary"
      icon={icon}
      label={t(`feed.compose.${source}`)}
      disabled={locked}
      onPress={() => void add(source).catch(() => setRefusal('unreadable'))}
      style={styles.source}
    />
  )

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="smallStrong">{t('feed.compose.photos')}</Text>
        <Text variant="small" color="textSecondary">
          {t('feed.length', { length: photos.length, max: MAX_POST_PHOTOS })}
        </Text>
      </View>
      {photos.length + preparing > 0 && (
        <View style={styles.grid}>
          {photos.map(({ uri, onServer }, index) => (
            <View key={uri} style={styles.tile}>
              <Image
                source={onServer ? photoUrl({ path: uri, info: null }, 'card') : uri}
                accessibilityLabel={t('feed.compose.photo', { number: index + 1 })}
                style={styles.photo}
              />
              <IconButton
                icon={X}
                disc="scrim"
                color="onScrim"
                label={t('feed.compose.removePhoto', { number: index + 1 })}
                disabled={locked}
                onPress={() => remove(uri)}
                style={styles.remove}
              />
            </View>
          ))}
          {Array.from({ length: preparing }, (_, index) => (
            <View key={index} style={styles.tile}>
              <ActivityIndicator aria-label={t('common.loading')} color={colors.brandText} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.sources}>
        {sourceButton('gallery', Images)}
        {sourceButton('camera', Camera)}
      </View>
      {problem && <Problem text={t(`feed.compose.${problem}`, { max: MAX_POST_PHOTOS })} />}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  field: { gap: spacing.sm },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    justifyContent: 'center',
    width: '33.3%',
    maxWidth: 144,
    aspectRatio: 1,
    padding: spacing.xs,
  },
  photo: { flex: 1, borderRadius: radius.control, backgroundColor: colors.muted },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  source: { flexGrow: 1 },
}))
