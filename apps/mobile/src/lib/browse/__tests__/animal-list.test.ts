import { expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import { animalsOn } from '../animal-list'
import { NO_FILTER } from '../filter'

const ends = ['2027-01-06', '2027-01-07', '2027-01-09', '2027-01-12']
const pages = [{ day: '2027-01-06', items: ends.map(noticeEnd => anAnimal({ noticeEnd })) }]
const endsOn = (today, filter) =>
  animalsOn(today, pages, { ...NO_FILTER, ...filter }).map(animal => animal.noticeEnd)

test('a list cached days ago is sorted for today', () => {
  expect(endsOn('2027-01-08', { sort: 'endingSoon' })).toEqual([
    '2027-01-09',
    '2027-01-12',
    '2027-01-07',
    '2027-01-06',
  ])
  expect(endsOn('2027-01-08', { sort: 'newest' })).toEqual(ends)
})

test('a list of running notices drops those that have ended since', () => {
  expect(endsOn('2027-01-08', { stage: 'onNotice' })).toEqual(['2027-01-09', '2027-01-12'])
})
