import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { objectionToNickname, objectionToText } from '..'

const listOf = text =>
  text
    .split(/[|\n]/)
    .map(each => each.trim())
    .filter(Boolean)

const texts = {
  none: listOf(`
    새끼 고양이 | 시바견 | 분양받았어요 | 천사 같은 새끼 고양이예요 | 우리 개 새끼 낳았어요 | 아이고 내 새끼야
    시바 믹스예요 | 산책 시 발 조심 | 입양의 시발점 | 전염병 신고 | 쓰레기통을 뒤졌어요 | 간식 달라고 졸라요
    불이 꺼져 있었어요 | 다친 놈이 밥은 잘 먹어요 | 오줌싸개 | 안개같은 털 | 매일 땅을 팝니다
    펫샵에서 50만원에 판매되던 강아지예요 | 이 강아지 간식 어디서 팔아요? | 고양이 병원비 30만원, 문의는 병원에
    강아지를 찾습니다. 사례금 50만원. 010-4551-7175 | 응급처치를 받았어요
    겨울이 닥쳐 오네요 | 죽어라 짖어요 | 목욕을 죽어라 싫어해요 | 밤길 조심하세요 | 강아지 사료 최저가 어디예요
    주둥이 닫아 주고 약을 먹여요 | 고양이 두 마리 3개월이에요 | 강아지 미용 가격 문의드려요 | 고양이 중성화 가격 문의해 봤어요
    My shitzu and my pussycat | Her anal glands are fine | Sex: female | A cocker with prick ears
    She is not for sale! | He was for sale in a pet shop | The adoption fee is $50, call me about the dog
    Scunthorpe class assistant | A spayed bitch | Shot on a Galaxy A55
  `),
  abusive_words: listOf(`
    씨발 | 시발 뭐야 | 시1발 | 씨 발 | ㅅㅂ | 이 개새끼야 | 개 새 끼 | 완전병신이네 | 미친년 | 너 꺼져 | 또라이네
    fuck you | F U C K | f*ck | sh1t | bullshit | you bitch | a$$hole | motherfucker | kill yourself
  `),
  sale_offer: listOf(`
    강아지 팝니다 | 말티즈 분양합니다 | 포메 2개월 분양가 50 | 고양이 팔아요 | 푸들 30만원 010-1234-5678
    강아지 팝 니 다 | Puppies for sale | Selling my kittens | Pups, $500 each | DM for price
  `),
}

const nicknames = {
  none: listOf(`
    보리엄마 | 시바견집사 | 새끼고양이 | 보호소봉사자 | 운영이 | Badminton | Staffy mum | Amstaff | Modu | Dad Minsu
  `),
  nickname_reserved: listOf(`
    운영자 | 운 영 자 | 운영자1 | [공식]입양 | 관리자님 | 서울보호소 | admin | ADMIN | Adm1n | аdmin | ａｄｍｉｎ | a.d.m.i.n
    TheAdmin | staff01 | Official | PetSupport | Moderator
  `),
  sale_offer: listOf('강아지분양 | pups4sale | PupsForSale'),
  abusive_words: listOf('병신 | BigFucker'),
}

const misjudged = (judge, list, kind) => list.filter(each => (judge(each) ?? 'none') !== kind)

test.each(Object.entries(texts))('texts with the objection %s', (kind, list) => {
  expect(misjudged(objectionToText, list, kind)).toEqual([])
})

test.each(Object.entries(nicknames))('nicknames with the objection %s', (kind, list) => {
  expect(misjudged(objectionToNickname, list, kind)).toEqual([])
})

test('case, spacing, decomposed Hangul and invisible characters change no verdict', () => {
  const disguises = [
    text => text.toUpperCase(),
    text => text.replaceAll(' ', '\u00a0 '),
    text => text.normalize('NFD'),
    text => [...text].join('\u200b'),
  ]
  const anyText = fc.constantFrom(...Object.values(texts).flat())
  fc.assert(
    fc.property(anyText, fc.subarray(disguises), (text, chosen) => {
      const disguised = chosen.reduce((each, disguise) => disguise(each), text)
      expect(objectionToText(disguised)).toBe(objectionToText(text))
    }),
    { seed: 7, numRuns: 500 }
  )
})
