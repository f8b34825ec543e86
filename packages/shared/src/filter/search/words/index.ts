import type { RegionList } from '../../../api/regions'
import { lexiconOf, type Lexicon } from '../lexicon'
import { BREED_NAME_PARTS, BREED_WORDS } from './breeds'
import { COLOUR_WORDS } from './colours'
import { EVERYDAY_WORDS } from './everyday'
import { placeWords } from './places'
import { TAG_WORDS } from './tags'

const lexicons = new WeakMap<RegionList, Lexicon>()

/** Every word that the search knows. */
export function lexiconFor(regions: RegionList) {
  const lexicon =
    lexicons.get(regions) ??
    lexiconOf(
      [
        EVERYDAY_WORDS,
        BREED_WORDS,
        COLOUR_WORDS,
        TAG_WORDS,
        placeWords(regions),
        BREED_NAME_PARTS,
      ].flat()
    )
  lexicons.set(regions, lexicon)
  return lexicon
}
