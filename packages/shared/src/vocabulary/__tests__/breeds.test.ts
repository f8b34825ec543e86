import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { breedByKey, breedOf, BREEDS, NAMED_BREEDS } from '../breeds'

test.each([
  ['dog', '라이카', 'laika'],
  ['dog', '노퍽 테리어', 'norfolk-terrier'],
  ['dog', '노르포크테리어'.normalize('NFD'), 'norfolk-terrier'],
  ['dog', '빠삐용(콘티넨탈 토이 스파니엘)', 'papillon'],
  ['dog', '벨지안 셰퍼드 독(마리노이즈)', 'belgian-malinois'],
  ['dog', '아메리칸 핏불 테리어 믹스견', 'american-pit-bull-terrier-mix'],
  ['dog', '믹스(진도+삽살)', 'jindo-mix'],
  ['dog', '장모 치와와 추정', 'chihuahua'],
  ['dog', '잡종', 'mixed-breed-dog'],
  ['cat', '잡종', 'mixed-breed-cat'],
  ['dog', '기타', 'other-dog'],
  ['cat', '말티즈', 'other-cat'],
  ['cat', '레그돌-라가머핀', 'ragamuffin'],
  ['other', '골든 햄스터 2마리', 'hamster'],
  ['other', '레오파드 게코 도마뱀', 'gecko'],
  ['other', '', 'other-animal'],
])('the %s %j is %s', (kind, text, key) => {
  expect(breedOf(kind, text).key).toBe(key)
})

test('each key and each spelling names one breed', () => {
  for (const breed of BREEDS) {
    expect(breed.key).toMatch(/^[a-z]+(-[a-z]+)*$/)
    expect(breedByKey(breed.key)).toBe(breed)
  }
  for (const { kind, key, spellings } of NAMED_BREEDS) {
    for (const spelling of spellings) expect(breedOf(kind, spelling).key, spelling).toBe(key)
  }
})

test('a key that saved searches and alerts may hold is never renamed', () => {
  const held = readFileSync(new URL('breed-keys.txt', import.meta.url), 'utf8').match(/\S+/g)
  expect(held.filter(key => !breedByKey(key))).toEqual([])
  const added = NAMED_BREEDS.map(({ key }) => key).filter(key => !held.includes(key))
  expect(added, 'Add these to breed-keys.txt').toEqual([])
})
