import { linkPaths, toQueryString, type Animal, type AnimalFilter } from '@adoption/shared'

/** The link that every release of the app opens. */
export const pathByNumber = (noticeNo: string) =>
  linkPaths.animalByNumber + encodeURIComponent(noticeNo)

/** A copy that 0.1.0 saved has no short link until it is fetched again. */
export const animalPath = ({ sharePath, noticeNo }: Animal) => sharePath || pathByNumber(noticeNo)

export const shareCodeOf = ({ sharePath, noticeNo }: Animal) =>
  decodeURIComponent(sharePath.slice(linkPaths.animal.length)) || noticeNo

/** A screen's parameters as the query that they came from. */
export const queryOf = (params: Record<string, string | string[] | null | undefined> = {}) =>
  new URLSearchParams(
    Object.entries(params).flatMap(([name, given]) => [given ?? []].flat().map(one => [name, one]))
  ).toString()

export const picksPath = (animals: Animal[]) =>
  `${linkPaths.picks}?${queryOf({ a: animals.map(shareCodeOf) })}`

/** The sender's home district stays out, unless the search is by distance from it. */
export function searchPath(filter: AnimalFilter) {
  const isByDistance = filter.withinKm !== undefined || filter.sort === 'nearest'
  const query = toQueryString(isByDistance ? filter : { ...filter, near: undefined })
  return `${linkPaths.search}?${query}`
}
