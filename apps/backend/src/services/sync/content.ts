import { LRUCache } from 'lru-cache'
import { hash } from 'node:crypto'
import type { AnimalRecord } from '../../provider/animal-record'
import type { Regions } from '../regions'
import { breedInEnglish } from '../vocabulary/breeds'
import { colourInEnglish } from '../vocabulary/colours'

/** A few hundred spellings cover nearly every record. */
function remembered(translate: (korean: string) => string | null) {
  const known = new LRUCache<string, string>({ max: 5000, memoMethod: key => translate(key) ?? '' })
  return (korean: string) => known.memo(korean) || null
}

const breedEnOf = remembered(breedInEnglish)
const colourEnOf = remembered(colourInEnglish)

/**
 * What is stored of a record. The fingerprint covers the derived fields too, so that a new region
 * list or vocabulary reaches the stored animals with the next sync.
 */
export function contentOf(record: AnimalRecord, regions: Regions) {
  // A notice number starts with the short name of its province.
  const region =
    regions.locate(record.authority) ?? regions.locate(record.displayNoticeNo.replace(/-.*/, ''))
  // In place, since copying every record is a tenth of a sync.
  const content = Object.assign(record, {
    breedEn: breedEnOf(record.breed),
    colourEn: colourEnOf(record.colour),
    regionCode: region?.code ?? null,
  })
  const fingerprint = hash('sha1', JSON.stringify(Object.values(content)), 'base64url')
  return Object.assign(content, { fingerprint })
}

export type AnimalContent = ReturnType<typeof contentOf>
