import { foldText, type FacetName, type NamedValue } from '@adoption/shared'
import { currentRegions } from '@/lib/browse/regions'
import { useSearchReader } from '@/store/animal/search-reader'
import { useAtlas } from './use-regions'

const plain = (text: string) => foldText(text).replace(/[\s,-]/g, '')

/** Answers the search box of a picker, with no request. */
export function useFinder() {
  const atlas = useAtlas()
  const { suggest } = useSearchReader()

  /** The values that the text means, as the list's search reads it, then those whose names hold it. */
  function findValues(name: FacetName, text: string, known: NamedValue[]) {
    const shelters = name === 'shelter' ? known.map(it => ({ id: it.value, name: it.name })) : []
    const offers = suggest?.(text, { regions: atlas.list, shelters }) ?? []
    const meant = offers.filter(({ facet, rest }) => facet === name && rest === '')
    const holding = known.filter(it => plain(`${it.name}|${it.nameEn}`).includes(plain(text)))
    return [...new Set([...meant, ...holding].map(({ value }) => value))]
  }

  /** A former region's name finds its successors. */
  function findRegions(text: string) {
    const { items, former } = atlas.list
    const known = [...items, ...former].map(region => ({ ...region, value: region.code }))
    return currentRegions(findValues('region', text, known), atlas)
  }

  return { findValues, findRegions }
}
