import type { Region, RegionList } from '../../api/regions'
import type { Piece } from './lexicon'
import type { Term } from './reading'

const inside = (inner: Piece, outer: Piece) =>
  inner.places?.filter(({ parentCode }) => outer.places?.some(({ code }) => code === parentCode)) ??
  []

/** Jindo is the dog, unless its province is named. */
export const isPlace = (piece: Piece, pieces: Piece[]) =>
  piece.places !== undefined &&
  (piece.terms.length === 0 || pieces.some(other => inside(piece, other).length > 0))

/** Any of the places named, where a province beside one of its districts only says which that is. */
export function placeTerm(pieces: Piece[], { former }: RegionList): Term {
  const qualifiers = new Set<Piece>()
  const chosen = pieces.map((piece, at) => {
    const nearestFirst = [...pieces.slice(0, at).reverse(), ...pieces.slice(at + 1)]
    const province = nearestFirst.find(other => inside(piece, other).length > 0)
    if (province) qualifiers.add(province)
    return { piece, places: province ? inside(piece, province) : (piece.places ?? []) }
  })

  // Gwangju's code leads to the whole merged province. Its districts' codes lead to the city.
  function codesOf(place: Region) {
    const isMerged = former.some(({ code }) => code === place.code)
    const districts = isMerged ? former.filter(({ parentCode }) => parentCode === place.code) : []
    return (districts.length > 0 ? districts : [place]).map(({ code }) => code)
  }

  const places = chosen.flatMap(({ piece, places }) => (qualifiers.has(piece) ? [] : places))
  return { region: [...new Set(places.flatMap(codesOf))] }
}
