import type { TFunction } from 'i18next'
import type { Animal } from '../api/animal'

/** In the order that people say them: "black & brown", "brown & white". */
const SOLIDS = ['black', 'grey', 'ginger', 'brown', 'cream', 'white'] as const

/** A coat in a word or three, or nothing if its colours are unknown. */
export function coatName({ kind, colours }: Pick<Animal, 'kind' | 'colours'>, t: TFunction) {
  const has = (colour: Animal['colours'][number]) => colours.includes(colour)
  const isCat = kind === 'cat'
  // Tan is one colour, which counts as both ginger and brown.
  const solids = SOLIDS.filter(colour => has(colour) && !(colour === 'brown' && has('ginger')))
  const [first, second, third] = solids.map(colour =>
    t(`animal.coat.${colour === 'ginger' && !isCat ? (has('brown') ? 'tan' : 'golden') : colour}`)
  )

  if (has('tortoiseshell')) return t('animal.coat.tortoiseshell')
  if (has('calico') && isCat) return t('animal.coat.calico')
  if (has('tabby') && kind === 'dog') return t('animal.coat.brindle')
  if (has('tabby') && isCat) {
    // Its stripes are the black, and its bib the white.
    const ground = solids.find(colour => colour !== 'black' && colour !== 'white')
    return ground
      ? t('animal.coat.tabbyOf', { ground: t(`animal.coat.${ground}`) })
      : t('animal.coat.tabby')
  }
  if (has('calico') || third) return t('animal.coat.tricolour')
  if (second) return t(has('white') ? 'animal.coat.pied' : 'animal.coat.pair', { first, second })
  return has('spotted') ? t('animal.coat.spotted') : first
}
