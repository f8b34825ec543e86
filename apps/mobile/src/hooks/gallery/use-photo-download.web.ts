import { QueryClient, useQuery } from '@tanstack/react-query'
import type { ImageProps } from 'expo-image'
import { downloadPhoto } from '@/lib/gallery/photo-queue.web'

// Its own client, since the app's is saved on every change.
const downloads = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
  },
})

/** The views of one photo share its download, which is dropped when the last of them leaves. */
export const usePhotoDownload = (url: string, priority: ImageProps['priority']) =>
  useQuery(
    {
      queryKey: [url],
      queryFn: ({ signal }) => downloadPhoto(url, priority ?? 'normal', signal).then(() => true),
    },
    downloads
  ).status
