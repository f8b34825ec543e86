import { expect, test } from 'vitest'
import { readAgeMonths, readBirthDay } from '..'

test.each([
  ['약 9개월로 보임', 9],
  ['3~5개월령', 4],
  ['번호 77 - 11개월', 11],
  ['순함.2.5개월', 2],
  ['1년 3개월', 15],
  ['생후 두 달', 2],
  ['10주령', 2],
  ['태어난 지 12일', 0],
  ['65일 추정', 2],
  ['6개월 미만', 5],
  ['3개월째 배회, 8개월 추정', 8],
  ['2달 전부터 보였다고 함', null],
  ['신고자가 3주 정도 보호', null],
  ['임신 2개월', null],
  ['미용한 지 1달 정도', null],
  ['4월 20일 정도에 발견', null],
  ['5살', null],
  ['', null],
])('%j gives %j months', (note, months) => {
  expect(readAgeMonths(note)).toBe(months)
})

test.each([
  ['25년2월7일 출생', '2025-02-07'],
  ['2024.11.3생, 순함', '2024-11-03'],
  ['12월 24일에 태어남', '2024-12-24'],
  ['생년월일: 2025-04-01', '2025-04-01'],
  ['자견 5-3 태어난 지 2주', null],
  ['2월 30일생', null],
  ['4월 20일 생활관 앞에서 발견', null],
  ['4월 20일 출산', null],
])('%j gives the birth day %j', (note, day) => {
  expect(readBirthDay('2025-05-20', note)).toBe(day)
})
