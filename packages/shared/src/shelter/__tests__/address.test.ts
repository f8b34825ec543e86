import { expect, test } from 'vitest'
import { streetAddress } from '../address'

test.each([
  ['서울특별시 강남구 햇살로 1', ' (역삼동, 햇살빌딩) 2층'],
  ['경기도 구리시 들꽃로136번길 57-2', '  보호소(10:00~18:00)'],
  ['경기도 구리시 들꽃로 12번길 3', ' 109,110호'],
  ['대구광역시 중구 삼덕동1가 버들대로 21', ' 문의전화 : 010-0000-0000'],
  ['전북특별자치도 정읍시 2솔밭5길 37', ' [*미고시]'],
  ['울산광역시 울주군 온양읍 새터리 산 11-4번지', ' 입구'],
  ['충청남도 금산군 농업기술센터 옆', ''],
])('%s is where the address ends', (street, rest) => {
  expect(streetAddress(street + rest)).toBe(street)
})
