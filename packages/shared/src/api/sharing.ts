import { z } from 'zod'
import { animalSchema } from './animal'
import { keySchema } from './common'
import type { Endpoints } from './endpoint'

export const MAX_SHARED_ANIMALS = 20

/** How each link that people share starts, after the server's address. */
export const linkPaths = {
  animal: '/a/',
  animalByNumber: '/app/animals/',
  picks: '/app/picks',
  search: '/app/search',
} as const

export const shareCodesSchema = z.object({
  a: z
    .preprocess(
      given => [given ?? []].flat(),
      z.array(keySchema).min(1).max(MAX_SHARED_ANIMALS, `At most ${MAX_SHARED_ANIMALS} animals`)
    )
    .describe("The last part of an animal's `sharePath`, or its `noticeNo`. It may be repeated"),
})

export const sharingApi = {
  findSharedAnimals: {
    method: 'get',
    path: '/shared-animals',
    summary: 'The animals that a shared link names, in its order. Unknown ones are left out',
    access: 'public',
    query: shareCodesSchema,
    response: z.object({ items: z.array(animalSchema) }),
  },
} satisfies Endpoints

/** A messenger may cut a link in the middle of an escape. It then leads nowhere, and the app says so. */
export function isCutShort(link: string) {
  try {
    decodeURIComponent(link)
    return false
  } catch {
    return true
  }
}
