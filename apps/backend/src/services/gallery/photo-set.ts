import { api, pathOf, type PhotoInfo, type PhotoSet } from '@adoption/shared'
import { basename } from 'node:path/posix'
import type { AnimalRow } from '../../db/schema/animals'
import { photoIdOf } from './address'

export type PhotoOwner = Pick<AnimalRow, 'noticeNo' | 'photoSources' | 'formerPhotos'>

/** By photo id. Null is a dead photo. */
export type Findings = Map<string, PhotoInfo | null>

export function photoSetOf(owner: PhotoOwner, findings?: Findings): PhotoSet {
  const { noticeNo, photoSources, formerPhotos } = owner
  const infoOf = (photoId: string) => findings?.get(photoId)
  const urlOf = (photoId: string) => pathOf(api.getAnimalPhoto, { noticeNo, photoId })
  const photoIds = photoSources.map(photoIdOf)
  const found = photoIds.map(infoOf)
  const coverIndex = found.findIndex(info => info !== null)
  const deadIndexes = found.flatMap((info, index) => (info === null ? index : []))
  const formerImageUrls = found.map((info, index) => {
    const former = !info && formerPhotos[index]?.map(photoIdOf).find(infoOf)
    return former ? urlOf(former) : null
  })
  return {
    imageUrls: photoIds.map(urlOf),
    imageInfo: found.map(info => info ?? null),
    ...(coverIndex > 0 && { coverIndex }),
    ...(deadIndexes.length > 0 && { deadIndexes }),
    ...(formerImageUrls.some(Boolean) && { formerImageUrls }),
  }
}

/** The ids of the photos that a set may show, in the order in which a card tries them. */
export function shownIdsOf({ imageUrls, formerImageUrls = [], deadIndexes = [] }: PhotoSet) {
  const living = imageUrls.flatMap((url, index) => [
    deadIndexes.includes(index) ? null : url,
    formerImageUrls[index],
  ])
  const dead = deadIndexes.map(index => imageUrls[index])
  return [...living, ...dead].flatMap(url => (url ? basename(url) : []))
}
