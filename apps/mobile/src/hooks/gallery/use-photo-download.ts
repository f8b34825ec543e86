import type { QueryStatus } from '@tanstack/react-query'
import type { ImageProps } from 'expo-image'

/** Whether a photo is ready to be drawn. A phone fetches photos apart from the app's calls. */
export const usePhotoDownload = (_url: string, _priority: ImageProps['priority']): QueryStatus =>
  'success'
