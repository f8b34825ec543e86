import { foldText } from '@adoption/shared'
import { glossary } from './glossary'

/** Choices of the provider's own list that are descriptions, written without spaces. */
const PHRASES = glossary(`
  Dark back with a pale face and legs: 등쪽은어둡고얼굴과다리쪽은옅은색
  White with patches of one or two colours: 하얀바탕에한가지색또는두가지색의명확한반점
  Cream with dark brown points: 크림색/암갈색말단; Striped: 평행·전체·부분줄무늬
  Reddish fawn: 붉고엷은황갈색; Brindle: 호반색(호랑이무늬); Standard: 스탠다드
`)

const COLOURS = glossary(`
  white: 흰 백 하얀 하양 화이트; black: 검 검정 검은 까만 흑 블랙; brown: 갈 브라운; grey: 회 재 그레이
  yellow: 노 노랑 노란 황; tan: 황갈 탄; ochre: 황토; fawn: 엷은황갈; pale yellow: 옅은황 연노랑
  light brown: 연갈 연한갈; dark brown: 흑갈 암갈 진갈 진한갈; chestnut: 밤 밤갈; chocolate: 쵸콜릿 초콜릿 초코
  golden brown: 금갈; gold: 금 gold; silver: 은 실버; cream: 크림; ivory: 아이보리; beige: 베이지
  apricot: 살구; lemon: 레몬; mustard: 겨자; red: 빨간 빨강 적; orange: 주 주황; green: 초 초록 녹 연두
  blue: 파 파랑 파란 blue; sky blue: 하늘; blue-grey: 청회; brindle: 브린들 호반 호피
  ginger: 치즈 치즈냥이 노랑치즈; ginger tabby: 치즈태비; tabby: 태비 테비; calico: 삼색 삼색이 칼리코
  mackerel tabby: 고등 고등어 고등어태비 고등테비 고등대칭; tortoiseshell: 카오스; tuxedo: 턱시도 검은턱시도
`)

const PATTERNS = glossary('striped: 줄 줄무늬; patched: 얼룩 얼룩무늬; spotted: 반점 점박이')
const FILLERS = ['색', '조합', '테디', '&', '+', ',', '.', '/', '·']

const spellings = [...COLOURS.keys(), ...PATTERNS.keys(), ...FILLERS]
const WORD = new RegExp(
  spellings
    .toSorted((a, b) => b.length - a.length)
    .map(spelling => spelling.replace(/[+.]/, '\\$&'))
    .join('|'),
  'g'
)

const colourList = new Intl.ListFormat('en-GB')

/** Hand-typed colours run words together, as in `흰갈검`. One unknown word gives null. */
export function colourInEnglish(colour: string) {
  const spelling = foldText(colour).replaceAll(' ', '')
  const phrase = PHRASES.get(spelling)
  if (phrase) return phrase
  const words = spelling.match(WORD) ?? []
  if (words.join('') !== spelling) return null
  const named = (table: Map<string, string>) => new Set(words.flatMap(w => table.get(w) ?? []))
  const text = [colourList.format(named(COLOURS)), ...named(PATTERNS)].filter(Boolean).join(', ')
  return text ? text.charAt(0).toUpperCase() + text.slice(1) : null
}
