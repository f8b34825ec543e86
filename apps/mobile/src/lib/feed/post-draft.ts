import { postPhotosOf, postTextSchema, type Post } from '@adoption/shared'
import { z } from 'zod'

/** A photo on the device has its `uri`. One that the edited post already has is on the server. */
const photoSchema = z.object({ uri: z.string(), onServer: z.boolean() })

export const draftSchema = z.object({
  photos: z.array(photoSchema),
  text: z.string(),
  linkedNoticeNo: z.string().nullable(),
})
export type Draft = z.infer<typeof draftSchema>

export const finishedDraftSchema = draftSchema.extend({
  photos: postPhotosOf(photoSchema),
  text: postTextSchema,
})

const onServer = (uri: string) => ({ uri, onServer: true })

export const draftOf = (post?: Post): Draft => ({
  photos: post?.imageUrls.map(onServer) ?? [],
  text: post?.text ?? '',
  linkedNoticeNo: post?.linkedNoticeNo ?? null,
})

/** The fields in which `now` differs from any of the earlier versions. */
export function changesSince<Fields extends object>(earlier: Partial<Fields>[], now: Fields) {
  const differs = (name: keyof Fields) =>
    earlier.some(then => name in then && JSON.stringify(then[name]) !== JSON.stringify(now[name]))
  const changed = Object.entries(now).filter(([name]) => differs(name as keyof Fields))
  return Object.fromEntries(changed) as Partial<Fields>
}

/** The draft's photos with what another device added or removed, or null if none did. */
export function mergePhotos(photos: Draft['photos'], known: string[], stored: string[]) {
  const kept = photos.filter(photo => !photo.onServer || stored.includes(photo.uri))
  const added = stored.filter(url => !known.includes(url)).map(onServer)
  return kept.length < photos.length || added.length > 0 ? [...kept, ...added] : null
}
