import { birthYearOf, gramsOf, recordedAgeOf } from './amounts'
import type { Trait } from './dimension'
import { byKind, facets } from './facets'
import { byListing, byStage } from './standing'
import { sharedTexts } from './texts'
import { foundDayOf, whereaboutsOf } from './traits'

/** Everything that a condition, a count or a sort reads of an animal, beside its own text. */
export const allTraits: Trait[] = [
  ...[...Object.values(facets), byKind, byStage, byListing].map(({ trait }) => trait),
  ...sharedTexts,
  foundDayOf,
  whereaboutsOf,
  gramsOf,
  recordedAgeOf,
  birthYearOf,
]
