import { regionName, type Atlas, type Language, type Region } from '@adoption/shared'

type Codes = readonly string[]

export const codesOf = (regions: Region[]) => [...new Set(regions.map(region => region.code))]

/** Each former region gives way to its successors. */
export const currentRegions = (codes: Codes, atlas: Atlas) =>
  codesOf(codes.flatMap(atlas.successorsOf))

/** A district takes the place of its province, and a province that of its districts. */
export function addRegions(chosen: Codes, added: Codes, atlas: Atlas) {
  const parentOf = (code: string) => atlas.find(code)?.parentCode
  const stays = (old: string) => added.every(it => parentOf(it) !== old && parentOf(old) !== it)
  return [...new Set([...chosen.filter(stays), ...added])]
}

export const toggleRegion = (chosen: Codes, code: string, atlas: Atlas) =>
  chosen.includes(code) ? chosen.filter(each => each !== code) : addRegions(chosen, [code], atlas)

/** The province's own regions stay first, and with none of them left it is chosen whole. */
export function toggleDistrict(chosen: Codes, province: string, code: string, atlas: Atlas) {
  const next = toggleRegion(chosen, code, atlas)
  const own = next.filter(each => atlas.lineage(each)[0]?.code === province)
  return [...new Set([...(own.length > 0 ? own : [province]), ...next])]
}

/** What borders on the chosen regions, and is not already among them or inside one. */
export const neighboursOf = (chosen: Codes, atlas: Atlas) =>
  codesOf(currentRegions(chosen, atlas).flatMap(atlas.neighboursOf)).filter(code =>
    atlas.lineage(code).every(region => !chosen.includes(region.code))
  )

export const provincesOf = (chosen: Codes, atlas: Atlas) =>
  codesOf(chosen.flatMap(code => atlas.lineage(code).slice(0, 1)))

/** Sejong and Jeju have no districts, and so count as one each. */
export const isDistrict = (code: string, atlas: Atlas) => atlas.districtsOf(code).length === 0

/** The provinces, or the districts of one, by name. */
export const regionsIn = (parent: string | null, atlas: Atlas, language: Language) =>
  atlas.list.items
    .filter(region => region.parentCode === parent)
    .sort((a, b) => (regionName(a, language) < regionName(b, language) ? -1 : 1))
