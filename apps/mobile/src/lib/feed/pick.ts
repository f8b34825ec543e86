import { UPLOAD_LONG_EDGE } from '@adoption/shared'
import { ImageManipulator } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker'
import { renderUpload, uploadFormat } from './photo-file'

export type PhotoSource = 'gallery' | 'camera'

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? []

/** The addresses of the chosen photos on the device, or null when the camera is not allowed. */
export async function pickPhotos(source: PhotoSource, room: number) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null
  // The system's own picker needs no permission.
  const result = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: room,
      }))
  return urisOf(result)
}

/** What was picked after Android had closed the screen that asked for it. */
export async function interruptedPicks() {
  const result = await getPendingResultAsync()
  return result && 'assets' in result ? urisOf(result) : []
}

/** Saves an upright copy within the long edge's limit, which is far below the limit in bytes. */
export async function compressPhoto(uri: string) {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: UPLOAD_LONG_EDGE,
    maxHeight: UPLOAD_LONG_EDGE,
  })
  const image = await renderUpload(context).finally(() => context.release())
  const saved = await image
    .saveAsync({ format: uploadFormat, compress: 0.85 })
    .finally(() => image.release())
  return saved.uri
}
