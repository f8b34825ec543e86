import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity'
import { anyOf, without } from './plain-text'

/** What owners and vets say of animals' bodies and messes. */
const EVERYDAY = new Set(
  'anal anus boob penis piss prick scat semen sex spastic tit turd vagina'.split(' ')
)

const INNOCENT = anyOf(
  /\bshit[ -]?t?[zs]u+e?s?\b/,
  /\bpussy[ -]?(cat|willow|foot)/,
  /\b(spayed|unspayed|intact|pregnant|nursing|lactating|breeding|brood|(year|month)[ -]old) (\w+ )?bitch/,
  /\bbitch(es)? (in (heat|season)|and (her|their) (\w+ )?(pup|litter))/,
  /\b(cockp|cockspur|cocked|cumin|cum laude|assort|rapeseed|retard(ation|ant)|fuku|fagin)/,
  /\b(moby[ -]dick|dickinson|chink (in|of))\b/
)

const INSULTS = anyOf(
  /\b(piss off|screw you|kill your ?self|kys|stfu|go (die|to hell)|hope (you|your \w+) dies?)\b/,
  /\byou( people| lot)?('re| are)? ((an?|such|so|fat|ugly|stupid) )*(idiot|moron|prick|scum|loser)s?\b/,
  /\b(dumbass|jackass|scumbag|sh\*t|b\*tch|f\*{2,}|a\*\*hole)/,
  /\bi('ll| will|'m going to|'m gonna) (find (you )?and )?(kill|poison) you/
)

/** No innocent word holds these. The others count only at the start of a word. */
const IN_COMPOUNDS = /fuck|shit|bitch|nigg/

const matcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => EVERYDAY.has(metadata?.originalWord ?? ''))
    .build(),
  ...englishRecommendedTransformers,
})

/** The matcher reads digits as letters, and so finds words in telephone numbers. */
const isMostlyDigits = (word: string) => word.replace(/\D/g, '').length * 2 >= word.length

export function isAbusiveEnglish(plain: string) {
  const text = without(INNOCENT, plain)
  return (
    INSULTS.test(text) ||
    matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
      const word = text.slice(startIndex, endIndex + 1)
      const startsWord = !/[a-z\d]/.test(text.charAt(startIndex - 1))
      return !isMostlyDigits(word) && (startsWord || IN_COMPOUNDS.test(word))
    })
  )
}
