import { colours, foldText, type Colour, type Kind } from '@adoption/shared'
import { anyOf, SHADES, type Shade } from '@adoption/shared/vocabulary'
import { remembered } from './remembered'

const lettersOf = (text: string) => foldText(text).replace(/[^\p{L}\d]/gu, '')

const phrase = (korean: string, en: string, ...named: Colour[]) =>
  [lettersOf(korean), { en, dog: named, cat: named, other: named }] as const

/** Choices of the provider's own list that are descriptions. */
const PHRASES = new Map([
  phrase('검은색흰색황토색조합', 'Black, white and ochre', 'white', 'black', 'calico'),
  phrase('평행·전체·부분줄무늬', 'Striped', 'tabby'),
  phrase(
    '등쪽은 어둡고 얼굴과 다리쪽은 옅은색',
    'Dark back with a pale face and legs',
    'brown',
    'black'
  ),
  phrase(
    '하얀바탕에 한가지색 또는 두가지색의 명확한 반점',
    'White with patches of one or two colours',
    'white',
    'spotted'
  ),
  phrase('회색(회청색)바탕에 검정얼룩무늬', 'Grey with black patches', 'black', 'grey', 'spotted'),
  phrase('크림색/암갈색 말단', 'Cream with dark brown points', 'cream', 'brown'),
  phrase('고동색말단', 'Dark brown points', 'brown'),
  phrase('청회색말단', 'Blue-grey points', 'grey'),
  phrase('바이블루', 'Blue merle and white', 'white', 'grey', 'spotted'),
  phrase('붉고 엷은 황갈색', 'Reddish fawn', 'ginger', 'brown'),
  phrase('스탠다드', 'Standard'),
])

const BY_SPELLING = new Map(
  SHADES.flatMap(shade =>
    [...shade.spellings, lettersOf(shade.en)].map(word => [word, shade] as const)
  )
)
const FILLERS =
  `색 빛 털 무늬 조합 혼합 믹스 바탕 바탕에 테디 냥 냥이 이 에 과 와 및 반 약간 일부 and
  연 연한 옅은 엷은 밝은 진 진한 짙은 어두운`.split(/\s+/)
const WORD = anyOf([...BY_SPELLING.keys(), ...FILLERS])
const PATTERNS = ['striped', 'patched', 'spotted']

/** On a dog or a cat these are names for a coat. On a parrot they mean what they say. */
const COAT_NAMES: Partial<Record<string, Colour>> = { red: 'ginger', blue: 'grey' }

function coloursOf(shades: Shade[], kind: Kind) {
  const isBlack = shades.some(({ en }) => en === 'black')
  const named = new Set(
    shades.flatMap(shade => {
      if (isBlack && shade.en === 'tan') return 'brown'
      return (kind !== 'other' && COAT_NAMES[shade.en]) || shade.colours
    })
  )
  const hasThree = isBlack && named.has('white') && (named.has('ginger') || named.has('brown'))
  if (kind === 'cat' && hasThree && !named.has('tabby')) named.add('calico')
  return colours.filter(colour => named.has(colour))
}

const list = new Intl.ListFormat('en-GB')

function inEnglish(shades: Shade[]) {
  const names = shades.map(({ en }) => en)
  const plain = list.format(names.filter(name => !PATTERNS.includes(name)))
  const text = [plain, ...names.filter(name => PATTERNS.includes(name))].filter(Boolean).join(', ')
  return text ? text.charAt(0).toUpperCase() + text.slice(1) : null
}

const read = remembered(text => {
  const letters = lettersOf(text)
  const listed = PHRASES.get(letters)
  if (listed) return listed
  const words: string[] = letters.match(WORD) ?? []
  const isWhole = words.join('') === letters
  // Among unknown words a lone syllable is no colour: the 은 of 몸은 is not silver.
  const isSure = (word: string) =>
    isWhole || word.length > 1 || word === '흰' || new RegExp(`(?<!검)${word}색`).test(letters)
  const shades = [...new Set(words.filter(isSure).flatMap(word => BY_SPELLING.get(word) ?? []))]
  return {
    en: isWhole ? inEnglish(shades) : null,
    dog: coloursOf(shades, 'dog'),
    cat: coloursOf(shades, 'cat'),
    other: coloursOf(shades, 'other'),
  }
})

/** Hand-typed colours run words together, as in `흰갈검`. One unknown word gives null. */
export const colourInEnglish = (colour: string) => read(colour).en

/** Every swatch that the record names. Animals of one colour share the array. */
export const readColours = (colour: string, kind: Kind): Colour[] => read(colour)[kind]
