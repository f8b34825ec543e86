import type { RegionList } from '../../api/regions'
import { foldText } from '../../rules/text'
import type { Clues } from './guess'
import { isHangul } from './hangul'
import type { Piece } from './lexicon'
import { joinNeighbours } from './neighbours'
import { piecesOf } from './pieces'
import { isPlace, placeTerm } from './place-term'
import type { Reading, Term } from './reading'
import { either, textTerm } from './terms'
import { tokensOf } from './tokens'
import { lexiconFor } from './words'
import { alsoInNotes } from './words/breeds'

const isBreed = (term: Term) => Object.keys(term).join() === 'breed'

/** An animal has one breed, so a second name narrows the first if it can, or else adds to it. */
function oneBreed(term: Term, next: Term) {
  const breed = term.breed?.filter(key => next.breed?.includes(key)) ?? []
  return breed.length > 0 ? { breed } : either([term, next])
}

/** A place's name can be part of a phrase: a shelter's name, or 사상충 음성, "no heartworm". */
const phrasesWith = (place: Piece, pieces: Piece[]) =>
  [-1, 0].flatMap(offset => {
    const pair = pieces.slice(Math.max(pieces.indexOf(place) + offset, 0)).slice(0, 2)
    const isPhrase = pair.some(one => one.isUnknown) && pair.every(({ typed }) => isHangul(typed))
    return isPhrase ? textTerm(pair.map(({ typed }) => typed).join('')) : []
  })

/** What typed text asks for. */
export function readSearch(
  text: string,
  { regions, occurs }: { regions: RegionList } & Pick<Clues, 'occurs'>
): Reading {
  const pieces = piecesOf(tokensOf(text), lexiconFor(regions), occurs)
  const saysSomething = ({ terms, places, without }: Piece) =>
    terms.length > 0 || (places ?? without)
  if (!pieces.some(saysSomething)) {
    const typed = foldText(text).replace(/[ ,|]/g, '')
    // "Animals near me" asks for nothing, while 보호소 may well be a part of a name.
    const isSmallTalk = pieces.length > 0 && !pieces.some(({ role }) => role) && !occurs(typed)
    return { terms: typed && !isSmallTalk ? [textTerm(typed)] : [], without: {}, corrections: [] }
  }

  const { wanted, without } = joinNeighbours(pieces.filter(one => one.role ?? saysSomething(one)))
  const places = wanted.filter(piece => isPlace(piece, wanted))
  const said = wanted.flatMap(piece => (places.includes(piece) ? [] : piece.terms))
  const terms = said.filter(term => !isBreed(term))
  if (said.some(isBreed)) terms.push(alsoInNotes(said.filter(isBreed).reduce(oneBreed)))
  if (places.length > 0) {
    const phrases = places.flatMap(place => phrasesWith(place, wanted))
    terms.push(either([placeTerm(places, regions), ...phrases]))
  }
  const corrections = pieces.flatMap(({ typed, meant }) => (meant ? { typed, meant } : []))
  const distinct = new Map(terms.map(term => [JSON.stringify(term), term]))
  return { terms: [...distinct.values()], without, corrections }
}
