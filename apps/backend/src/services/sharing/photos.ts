import { api, pathOf, photoWidths, type Animal } from '@adoption/shared'

/** The very file that Detail opens with, so that the browser fetches it once. */
export function firstPhotoOf({ imageUrls, formerImageUrls = [], deadIndexes = [] }: Animal) {
  const path = imageUrls
    .map((url, index) => (deadIndexes.includes(index) ? formerImageUrls[index] : url))
    .find(Boolean)
  return path ? `${path}?w=${photoWidths.card}` : undefined
}

/** The JPEG for messengers, some of which cannot read WebP. */
export const coverOf = (animal: Animal) =>
  firstPhotoOf(animal) && pathOf(api.getAnimalCover, animal)
