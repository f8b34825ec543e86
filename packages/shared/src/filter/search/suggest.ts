import { runTogether } from '../../vocabulary/glossary'
import { choicesFrom, fitting, type Sources } from './choices'
import { piecesOf } from './pieces'
import { tokensOf } from './tokens'
import { lexiconFor } from './words'

/** What the end of the text could mean, best first, each with the text that its chip would leave. */
export function suggest(text: string, sources: Sources) {
  const choices = choicesFrom(sources)
  const offersFor = (words: string[]) =>
    words.flatMap((_, at) => {
      const rest = words.slice(0, at).join(' ')
      const found = fitting(words.slice(at).join(''), choices)
      return found.map(({ facet, value }) => ({ facet, value, rest }))
    })

  const tokens = tokensOf(text)
  const pieces = piecesOf(tokens, lexiconFor(sources.regions), () => false)
  // The chip for "no collar" would ask for one.
  if (pieces.at(-2)?.role === 'deniesNext') return []
  const asTyped = offersFor(tokens)
  const offers =
    asTyped.length > 0
      ? asTyped
      : offersFor(pieces.map(({ typed, meant }) => (meant ? runTogether(meant) : typed)))
  const seen = new Set<string>()
  return offers.filter(({ facet, value }) => !seen.has(facet + value) && seen.add(facet + value))
}
