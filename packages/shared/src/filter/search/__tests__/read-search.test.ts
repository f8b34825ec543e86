import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readingSchema } from '../reading'
import { finds, read } from './support'

test.each([
  ['요키', 'Yorkshire terriers'],
  ['흰색말티즈', 'white maltese'],
  ['백구', 'dog, white'],
  ['노견', 'dogs: senior'],
  ['치즈냥이', 'orangecat'],
  ['서울에서 순한 강아지를', 'a gentle dog in Seoul'],
  ['목줄 없는', 'without a collar'],
  ['개 또는 고양이', 'dog or cat'],
  ['작고 하얗고 얌전하고 어린 강아지', 'small white calm young dog'],
  ['안 무는 개', "a dog that doesn't bite"],
  ['물지 않는 건강한 고양이', 'not aggressive, healthy cat'],
  ['소형견 분양 추천해 주세요', "I'm looking for a small rescue dog near me"],
  ['서울 보호소 동물', 'pets at Seoul shelters'],
  ['3개월강아지', '3-month-old dog'],
  ['2~3살', '2 to 3 years old'],
  ['7키로 미만', 'less than 7 kg'],
  ['10세 이상인 고양이', 'over 10 years, cat'],
  ['2024년생', 'born in 2024'],
  ['올블랙', 'solid black'],
  ['검정·흰색'.normalize('NFD'), 'ＢＬＡＣＫ & white!'],
])('%s reads as %s', (korean, english) => {
  expect(read(korean)).toEqual(read(english))
  expect(JSON.stringify(read(korean))).not.toContain('text')
})

test.each([
  ['푸둘', '푸들'],
  ['포매라니안', '포메라니안'],
  ['사모애드', '사모예드'],
  ['고앙이', '고양이'],
  ['서율', '서울'],
  ['beagel', 'Beagle'],
  ['dachsund', 'Dachshund'],
  ['frendly', 'friendly'],
])('%s is a slip for %s', (typed, meant) => {
  expect(read(typed)).toEqual({ ...read(meant), corrections: [{ typed, meant }] })
})

test('a slip is found in a run of words', () => {
  expect(read('흰색말티스').terms).toEqual(read('흰색 말티즈').terms)
})

test('a word of the notes is no slip', () => {
  expect(read('부상', '다리부상')).toEqual({
    terms: [{ text: ['부상'] }],
    without: {},
    corrections: [],
  })
})

test("a shelter's name is not taken for its town", () => {
  expect(read('부산동물보호소', '부산동물보호소').terms).toEqual([{ text: ['부산동물보호소'] }])
})

test.each([
  ['중구', 'Seoul/Jung-gu Busan/Jung-gu'],
  ['부산서구', 'Busan/Seo-gu'],
  ['Seo-gu, Busan', 'Busan/Seo-gu'],
  ['부산 서구 중구', 'Busan/Seo-gu Busan/Jung-gu'],
  ['서울 중구 부산 강서구', 'Seoul/Jung-gu Busan/Gangseo-gu'],
  ['서울 고양', 'Seoul Gyeonggi-do/Goyang-si'],
  ['광주', 'Gyeonggi-do/Gwangju-si Gwangju/Seo-gu'],
  ['경기 광주', 'Gyeonggi-do/Gwangju-si'],
  ['광주시', 'Gyeonggi-do/Gwangju-si'],
  ['수도권', 'Seoul Gyeonggi-do'],
  ['전남광주 진도', 'Jeonnam-Gwangju/Jindo-gun'],
])('%s is any of %s', (text, codes) => {
  expect(read(text).terms).toEqual([{ region: codes.split(' ') }])
})

test.each([
  ['poodle', { breed: 'toy-poodle' }, { breed: 'maltipoo' }],
  ['비글 퍼그', { breed: 'pug' }, { breed: 'poodle' }],
  ['poodle mix', { breed: 'mixed-breed-dog', text: '푸들믹스' }, { breed: 'poodle' }],
  ['maltipoo', { breed: 'mixed-breed-dog', text: '말티푸추정' }, { breed: 'maltese' }],
  ['white retriever', { breed: 'labrador-retriever', colour: 'white' }, { colour: 'white' }],
  ['앵무새', { breed: 'lovebird' }, { breed: 'fancy-pigeon' }],
  ['pig', { breed: 'pig' }, { breed: 'guinea-pig' }],
  ['제주개', { breed: 'jeju-dog', text: '제주개' }, { breed: 'jindo' }],
  ['yellow collar', { tag: 'collar', text: '노란색목줄' }, { tag: 'collar', colour: 'ginger' }],
  ['입질없음', { tag: 'shy' }, { tag: 'mayBite' }],
  ['기력 없음', { text: '기력이없어요' }, { text: '기력좋음' }],
  ['사상충 음성', { text: '사상충음성' }, { text: '사상충양성' }],
  [
    '상자 안에 고양이',
    { kind: 'cat', text: '상자안에유기' },
    { kind: 'dog', text: '상자안에유기' },
  ],
  ['blind', { text: '좌안실명' }, { text: '결막염' }],
  ['car accident', { text: '교통사고' }, { breed: 'cardigan-welsh-corgi' }],
  ['long-haired', { text: '장모' }, { text: '단모' }],
  ['조용한', { text: '조용하고순함' }, { text: '순함' }],
  ['tuxedo', { colour: ['black', 'white'] }, { colour: ['black', 'white', 'calico'] }],
  ['.*', { text: '.*' }, { text: '순함' }],
])('%s finds %j and not %j', (text, meant, other) => {
  expect([finds(text, meant), finds(text, other)]).toEqual([true, false])
})

test('any text gives a reading that can be sent and applied', () => {
  const words = fc.constantFrom(
    ...'or no 없는 황구 red 목줄 서울 중구 푸들 믹스 ㅌ 힣 ( \\ [ - 1'.split(' '),
    ' '
  )
  const texts = fc.array(fc.oneof(words, fc.string({ unit: 'binary', maxLength: 2 })), {
    maxLength: 12,
  })
  const check = parts => {
    const reading = read(parts.join(''))
    expect(readingSchema.parse(JSON.parse(JSON.stringify(reading)))).toEqual(reading)
    expect(() => finds(parts.join(''), {})).not.toThrow()
  }
  fc.assert(fc.property(texts, check), { seed: 1 })
})
