import type { Colour } from '../api/animal'
import { glossary } from './glossary'

export interface Shade {
  en: string
  /** As shelters write it, less any 색. They shorten a colour to its first syllable. */
  spellings: string[]
  /** The swatches that it counts under. */
  colours: Colour[]
  /** Whether it is a word for all of those swatches, as "yellow" is and "silver" is not. */
  isBroad: boolean
}

const shadesIn = (table: string, colours: Colour[], isBroad: boolean): Shade[] =>
  glossary(table).map(({ name, spellings }) => ({ en: name, spellings, colours, isBroad }))

const broad = (colours: Colour[], table: string) => shadesIn(table, colours, true)
const narrow = (colours: Colour[], table: string) => shadesIn(table, colours, false)

export const SHADES = [
  broad(['white'], 'white: 흰, 하얀, 하양, 화이트, 백, 휜, 횐, 힌, 희'),
  broad(['cream'], 'cream: 크림'),
  narrow(
    ['cream'],
    'ivory: 아이보리, 상아, 미색; beige: 베이지; apricot: 살구, 애프리, 에프리, 애프리콧'
  ),
  narrow(['cream'], 'wheaten: 밀색'),
  broad(['ginger'], 'ginger: 치즈, 노랑치즈, cheese; orange: 주황, 오렌지, 주'),
  broad(['ginger'], 'yellow: 노란, 노랑, 누런, 누렁, 옐로우, 황, 노'),
  narrow(['ginger'], 'gold: 금, 황금, 골드; lemon: 레몬; mustard: 겨자; ochre: 황토'),
  narrow(['ginger'], 'pale yellow: 옅은황, 연노랑, 연황, 미황'),
  narrow(['ginger', 'brown'], 'tan: 황갈, 탄; fawn: 엷은황갈; golden brown: 금갈'),
  broad(['brown'], 'brown: 갈, 브라운'),
  narrow(['brown'], 'light brown: 연갈, 연한갈, 옅은갈, 밝은갈; reddish brown: 적갈'),
  narrow(['brown'], 'dark brown: 진갈, 진한갈, 짙은갈, 흑갈, 암갈, 고동; chestnut: 밤, 밤갈'),
  narrow(['brown'], 'chocolate: 초콜릿, 쵸콜릿, 초콜렛, 초코, 쵸코; coffee: 커피'),
  broad(['black'], 'black: 검정, 검은, 까만, 까망, 깜장, 블랙, 검고, 검, 흑'),
  broad(['grey'], 'grey: 회, 그레이, 잿빛, 쥐색, 재, gray'),
  narrow(['grey'], 'silver: 은, 실버; blue-grey: 청회, 회청; wolf grey: 울프그레이'),
  broad(['tabby'], 'tabby: 태비, 테비; brindle: 호피, 호반, 브린들, 호랑이, 호구'),
  broad(
    ['tabby'],
    'mackerel tabby: 고등어, 고등어태비, 고등어테비, 고등태비, 고등테비, 고등대칭, 고등'
  ),
  broad(['tabby'], 'striped: 줄무늬, 줄, stripe, stripy'),
  broad(['ginger', 'tabby'], 'ginger tabby: 치즈태비, 치즈테비'),
  broad(
    ['calico'],
    'calico: 삼색, 삼색이, 3색, 세가지색, 칼리코, 캘리코, 트라이, tricolour, tricolor'
  ),
  broad(['tortoiseshell'], 'tortoiseshell: 카오스, 토터셸, 토티, tortie'),
  broad(['white', 'black'], 'tuxedo: 턱시도, 검은턱시도'),
  broad(
    ['spotted'],
    'spotted: 점박이, 점박, 반점, 점무늬, spot, spotty; patched: 얼룩, 얼룩이, 바둑, patch'
  ),
  broad(['white', 'black', 'spotted'], 'piebald: 젖소'),
  narrow(['grey', 'spotted'], 'blue merle: 블루멀, merle'),
  narrow([], 'red: 빨간, 빨강, 붉은, 레드, 다홍, 적, 빨, 붉; pink: 분홍, 핑크, 핑; purple: 보라'),
  narrow([], 'blue: 파란, 파랑, 블루, 청, 파; sky blue: 하늘; teal: 청록, 청녹, 민트'),
  narrow([], 'green: 초록, 연두, 그린, 녹, 초; khaki: 카키'),
].flat()
