import { createRandom } from '../country/random'
import { KINDS } from '../format/choices'
import type { AnimalRow } from '../format/rows'
import { mix, shade, WHITE } from './shapes'

type Species = 'dog' | 'cat' | 'rabbit' | 'bird'
export type Ears = 'upright' | 'folded' | 'hanging' | 'woolly'

/** What stays the same in all of one animal's pictures. */
export interface Look {
  species: Species
  coat: string
  /** Muzzle, chest and paws. */
  light: string
  earColour: string
  patches: string[]
  stripes?: string
  /** A darker face, as a Siamese has. */
  mask?: string
  hasBlaze: boolean
  hasRuff: boolean
  ears: Ears
  iris: string
  collar?: string
  isInfant: boolean
}

const BLACK = '#4a4347'
const TAN = '#dd9c55'
const GINGER = '#f0a856'
const TABBY = '#a39482'

const COLOUR_WORDS: [RegExp, string][] = [
  [/검|흑|턱시도|카오스/, BLACK],
  [/황갈|황토|삼색/, TAN],
  [/(?<!황)갈|밤|쵸콜릿|호반|카오스/, '#b0744a'],
  [/치즈|레몬/, GINGER],
  [/노/, '#f7d060'],
  [/황(?![갈토])|금색|살구/, '#ebc081'],
  [/크림|아이보리|베이지/, '#f5dfba'],
  [/회|(?<!검)은색/, '#98a0ad'],
  [/고등어|줄무늬/, TABBY],
  [/초/, '#7cc26b'],
  [/하늘/, '#7fbfe6'],
]

const BREED_EARS: [RegExp, Ears][] = [
  [/푸들|비숑/, 'woolly'],
  [/말티즈|시츄|리트리버/, 'hanging'],
  [/진도|시바|포메|치와와|코기|스피츠|불독/, 'upright'],
  [/콜리|폴드/, 'folded'],
]

const COLLARS = ['#e8604c', '#3f9e98', '#4d82c4', '#f0b63f', '#9673c4']

function speciesOf({ upKindCd, kindFullNm = '' }: AnimalRow): Species {
  if (upKindCd === KINDS.dog.code) return 'dog'
  if (upKindCd === KINDS.cat.code) return 'cat'
  return /새|앵무|닭|오리|비둘기/.test(kindFullNm) ? 'bird' : 'rabbit'
}

function coatOf(colourText: string, species: Species, prefersPatches: boolean) {
  const colours = COLOUR_WORDS.filter(([word]) => word.test(colourText)).map(([, hex]) => hex)
  const isCalico = species === 'cat' && /삼색|조합/.test(colourText)
  const hasWhite = /흰|백|턱시도/.test(colourText)
  const [main = WHITE, second] = colours

  if (isCalico) return { coat: WHITE, light: WHITE, patches: [GINGER, BLACK] }
  if (hasWhite && (prefersPatches || /얼룩|반점/.test(colourText))) {
    return { coat: WHITE, light: WHITE, patches: colours }
  }
  if (hasWhite) return { coat: main, light: WHITE, patches: second ? [second, second] : [] }
  const light = second ? TAN : mix(main, WHITE, main === BLACK ? 0.14 : 0.55)
  return { coat: main, light, patches: [] }
}

/** Follows the record's kind, breed, colour and age. */
export function lookOf(animal: AnimalRow): Look {
  const random = createRandom(`look ${animal.desertionNo}`)
  const { kindFullNm = '', colorCd = '', age = '' } = animal
  const species = speciesOf(animal)
  const { coat, light, patches } = coatOf(colorCd, species, random.chance(0.4))
  const mask = kindFullNm.includes('샴') ? '#7a5c4d' : undefined
  const usualEars: Ears[] = species === 'dog' ? ['upright', 'folded', 'hanging'] : ['upright']
  return {
    species,
    coat,
    light,
    patches,
    mask,
    earColour: mask ?? patches[0] ?? shade(coat, coat === WHITE ? 0.1 : 0.2),
    stripes: species === 'cat' && [GINGER, TABBY].includes(coat) ? shade(coat, 0.36) : undefined,
    hasRuff: /포메|스피츠/.test(kindFullNm),
    hasBlaze: light === WHITE && coat !== WHITE,
    ears: BREED_EARS.find(([breed]) => breed.test(kindFullNm))?.[1] ?? random.pick(usualEars),
    iris: mask ? '#8cc4ea' : random.pick(['#b5cf6b', '#efc457', '#8fcaa0']),
    collar: species !== 'rabbit' && random.chance(0.7) ? random.pick(COLLARS) : undefined,
    isInfant: age.includes('60일'),
  }
}
