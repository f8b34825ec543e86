import type { Atlas } from '@adoption/shared'
import { ownTextOf, sharedTexts } from '@adoption/shared/filter'
import type * as Reader from '@adoption/shared/filter/search'
import { create } from 'zustand'
import { savedAnimals } from './copies'

/** Its vocabulary is large, and only needed in pickers and offline: the server reads a list's text. */
export const useSearchReader = create<Partial<typeof Reader>>(() => ({}))

export async function loadSearchReader() {
  const reader = await import('@adoption/shared/filter/search')
  if (!useSearchReader.getState().readSearch) useSearchReader.setState({ ...reader })
}

const occurs = (word: string) =>
  savedAnimals().some(animal =>
    [ownTextOf, ...sharedTexts].some(textOf => textOf(animal).includes(word))
  )

/** Null until the reader is loaded, and the matcher then looks for each word as typed. */
export function readOnDevice(text: string | undefined, atlas: Atlas) {
  const { readSearch } = useSearchReader.getState()
  return text && readSearch ? readSearch(text, { regions: atlas.list, occurs }) : null
}
