import type { Kind } from '@adoption/shared'
import type { Weighted } from './random'

export interface Breed {
  name: string
  code: string
  adultKg: [min: number, max: number]
  colours: string[]
}

const breed = (
  name: string,
  code: number,
  minKg: number,
  maxKg: number,
  colours: string
): Breed => ({
  name,
  code: String(code).padStart(6, '0'),
  adultKg: [minKg, maxKg],
  colours: colours.split(', '),
})

const MIXED_DOG = `흰색, 흰색, 갈색, 갈색, 검정색, 갈색&흰색, 갈색&흰색, 검정&흰색, 갈색&검정, 크림색, 옅은 황색, 황갈색, \
갈색&검정&흰색, 검정&황갈색, 흰색&황갈색, 기타(아이보리), 흰색&검은반점`
const MIXED_CAT = `검은색흰색황토색조합, 검은색흰색황토색조합, 흰색/검은색 얼룩무늬, 레몬색&흰색, 레몬색&흰색, \
평행·전체·부분줄무늬, 검정색, 검정&흰색, 흰색, 기타(치즈), 기타(고등어), 기타(삼색), 회색`

export const BREEDS: Record<Kind, Weighted<Breed>> = {
  dog: [
    [56, breed('믹스견', 114, 4, 24, MIXED_DOG)],
    [7, breed('푸들', 128, 3, 7, '갈색, 크림색, 흰색, 검정색, 회색')],
    [6, breed('말티즈', 72, 2, 5, '흰색')],
    [6, breed('진도견', 67, 14, 23, '흰색, 황갈색, 옅은 황색, 검정&황갈색')],
    [4, breed('포메라니안', 89, 2, 5, '크림색, 흰색, 황갈색')],
    [3, breed('비숑 프리제', 18, 4, 8, '흰색')],
    [3, breed('시바', 100, 7, 12, '황갈색, 검정&황갈색')],
    [2, breed('시츄', 101, 4, 7, '갈색&흰색, 검정&흰색')],
    [2, breed('치와와', 32, 2, 4, '크림색, 갈색&흰색, 검정&황갈색')],
    [2, breed('골든 리트리버', 54, 25, 36, '옅은 황색, 황갈색')],
    [2, breed('라브라도 리트리버', 69, 25, 36, '크림색, 검정색, 갈색')],
    [2, breed('보더 콜리', 20, 14, 21, '검정&흰색, 갈색&흰색')],
    [2, breed('웰시 코기 펨브로크', 108, 10, 14, '흰색&황갈색')],
    [2, breed('스피츠', 124, 5, 10, '흰색')],
    [1, breed('프렌치 불독', 50, 8, 13, '크림색, 검정&흰색')],
  ],
  cat: [
    [74, breed('한국 고양이', 200, 2.5, 6, MIXED_CAT)],
    [13, breed('믹스묘', 212, 2.5, 6, MIXED_CAT)],
    [4, breed('러시안 블루', 172, 3, 5.5, '회색')],
    [3, breed('샴', 184, 3, 5, '크림색')],
    [3, breed('스코티시폴드', 188, 3, 6, '회색, 크림색, 레몬색&흰색')],
    [3, breed('아메리칸 쇼트헤어', 192, 3, 6, '평행·전체·부분줄무늬')],
  ],
  other: [
    [65, breed('토끼', 117, 1, 3, '흰색, 갈색, 회색, 검정&흰색, 갈색&흰색')],
    [35, breed('앵무새', 117, 0.04, 0.12, '기타(초록), 노란색, 기타(하늘색)')],
  ],
}
