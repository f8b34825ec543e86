import type { Kind } from '@adoption/shared'
import { MIXED_CAT, MIXED_DOG } from './coats'
import { phrases } from './phrases'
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
  colours: phrases(colours),
})

/** The long tail, each line as name, lightest and heaviest weight, and colours. */
const rare = (weight: number, code: number, table: string): Weighted<Breed> =>
  table.split(/;\s+/).map(line => {
    const [, name = '', minKg, maxKg, colours = ''] = /^(.+) (\S+)-(\S+) (.+)$/.exec(line) ?? []
    return [weight, breed(name, code, Number(minKg), Number(maxKg), colours)]
  })

const RARE_DOGS = `삽살개 17-28 황갈색, 회색; 풍산견 20-30 흰색; 동경견 14-18 흰색, 옅은 황색; 비글 8-13 갈색&검정&흰색;
  요크셔 테리어 2-4 검정&황갈색, 기타(은색); 토이 푸들 2-4 살구색, 쵸콜릿색; 스탠다드 푸들 18-28 흰색, 검정색; 퍼그 6-9 기타(베이지);
  미니어쳐 핀셔 3-5 검정&황갈색; 슈나우져 6-9 회색; 닥스훈트 5-10 갈색, 검정&황갈색; 페키니즈 4-6 크림색; 폼피츠 4-7 흰색;
  잭 러셀 테리어 5-8 갈색&흰색; 보스턴 테리어 6-11 검정&흰색; 셰퍼드 25-38 검정&황갈색; 사모예드 18-28 흰색;
  시베리안 허스키 17-27 기타(회/흰); 알라스칸 말라뮤트 32-42 검정&흰색; 도사 믹스견 28-50 황갈색; 라이카 18-28 기타;
  이탈리안 그레이 하운드 4-6 회색; 코카 스파니엘 10-14 금색; 달마시안 20-30 흰색&검은반점; 말티즈 믹스 3-7 흰색; 진도믹스 10-20 기타`
const RARE_CATS = `페르시안 3-5 흰색, 크림색; 터키시 앙고라 3-5 흰색; 노르웨이 숲 4-8 기타; 브리티시 쇼트헤어 4-7 회색;
  레그돌 4-8 크림색; 벵갈 4-6 평행·전체·부분줄무늬; 먼치킨 2-4 레몬색&흰색; 아비시니안 3-5 갈색; 코숏 3-6 기타`
const RARE_SPECIES = `닭 1-3 흰색, 갈색; 오리 1-3 흰색; 왕관앵무 0.08-0.12 기타(회/노); 비둘기 0.3-0.5 회색;
  모란앵무 0.04-0.06 기타(노/초)`

/** The commonest of each kind comes first. */
export const BREEDS: Record<Kind, Weighted<Breed>> = {
  dog: [
    [70, breed('믹스견', 114, 4, 24, MIXED_DOG)],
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
    ...rare(0.3, 115, RARE_DOGS),
  ],
  cat: [
    [74, breed('한국 고양이', 200, 2.5, 6, MIXED_CAT)],
    [13, breed('믹스묘', 212, 2.5, 6, MIXED_CAT)],
    [4, breed('러시안 블루', 172, 3, 5.5, '회색')],
    [3, breed('샴', 184, 3, 5, '크림색')],
    [3, breed('스코티시폴드', 188, 3, 6, '회색, 크림색, 레몬색&흰색')],
    [3, breed('아메리칸 쇼트헤어', 192, 3, 6, '평행·전체·부분줄무늬')],
    ...rare(0.4, 201, RARE_CATS),
  ],
  other: [
    [65, breed('토끼', 117, 1, 3, '흰색, 갈색, 회색, 검정&흰색, 갈색&흰색')],
    [35, breed('앵무새', 117, 0.04, 0.12, '기타(초록), 노란색, 기타(하늘색)')],
    ...rare(10, 117, RARE_SPECIES),
  ],
}
