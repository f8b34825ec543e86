import type { RegionList } from '../../../api/regions'
import { lexiconOf, type Lexicon } from '../lexicon'
import { BREED_NAME_PARTS, BREED_WORDS } from './breeds'
import { COLOUR_WORDS } from './colours'
import { EVERYDAY_WORDS } from './everyday'
import { NOTE_WORDS } from './notes'
import { placeWords } from './places'
import { SMALL_TALK } from './small-talk'
import { TAG_WORDS } from './tags'

const lexicons = new WeakMap<RegionList, Lexicon>()

/** Every word that the search knows. */
export function lexiconFor(regions: RegionList) {
  const lexicon =
    lexicons.get(regions) ??
    lexiconOf(
      [
        EVERYDAY_WORDS,
        SMALL_TALK,
        BREED_WORDS,
        COLOUR_WORDS,
        TAG_WORDS,
        placeWords(regions),
        NOTE_WORDS,
        BREED_NAME_PARTS,
      ].flat()
    )
  lexicons.set(regions, lexicon)
  return lexicon
}
