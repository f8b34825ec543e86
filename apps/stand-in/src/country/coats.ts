import { phrases } from './phrases'
import type { Random } from './random'

/** In a breed's colours, stands for one that the shelter types by hand. */
const TYPED = '기타'

export const MIXED_DOG = `흰색, 흰색, 흰색, 흰색, 흰색, 흰색, 흰색, 흰색, 갈색, 갈색, 갈색, 검정색, 검정색, 갈색&흰색,
  갈색&흰색, 갈색&흰색, 검정&흰색, 검정&흰색, 갈색&검정, 갈색&검정, 크림색, 옅은 황색, 황갈색, 갈색&검정&흰색, 검정&황갈색,
  흰색&황갈색, 흰색&검은반점, 호반색(호랑이무늬), 기타(아이보리), ${TYPED}, ${TYPED}, ${TYPED}`

export const MIXED_CAT = `검은색흰색황토색조합, 검은색흰색황토색조합, 검은색흰색황토색조합, 흰색/검은색 얼룩무늬,
  흰색/검은색 얼룩무늬, 흰색/검은색 얼룩무늬, 레몬색&흰색, 레몬색&흰색, 레몬색&흰색, 평행·전체·부분줄무늬, 평행·전체·부분줄무늬,
  검정색, 검정색, 흰색, 기타(치즈), 기타(치즈태비), 기타(고등어), 기타(삼색), 기타(카오스), 기타(턱시도),
  ${Array(8).fill(TYPED).join(', ')}`

/** One shelter's way to write white, black, brown, yellow and grey, and two rarer shades. */
const HANDS = [
  '흰, 검, 갈, 노, 회, 연갈, 황토',
  '백, 흑, 갈, 황, 회, 진갈, 크림',
  '흰색, 검정, 갈색, 노랑, 회색, 베이지, 밤색',
].map(phrases)
const JOINS = ['', '', '/', '+', ',', ', ', '&', ' ']

export function inventCoat(colours: string[], random: Random) {
  const colour = random.pick(colours)
  if (colour !== TYPED) return colour
  const hand = random.pick(HANDS)
  const shades = Array.from({ length: random.int(2, 3) }, () => random.pickEarly(hand))
  return `${TYPED}(${[...new Set(shades)].join(random.pick(JOINS))})`
}
