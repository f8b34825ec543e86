import { expect, test } from 'vitest'
import { ageGroupsOf } from '../age'
import { sizesOf } from '../size'

const found = { foundDate: '2027-08-01', birthYear: 2027, ageMonths: null, under60Days: false }

test.each([
  [{ under60Days: true }, '2027-11-25', ['baby', 'young']],
  [{ under60Days: true }, '2027-12-05', ['young']],
  [{ ageMonths: 5 }, '2027-08-20', ['baby', 'young']],
  [{ ageMonths: 5 }, '2027-09-05', ['young']],
  [{ ageMonths: 6 }, '2027-07-31', ['young']],
  [{ ageMonths: 2, birthYear: null }, '2027-08-01', ['baby', 'young']],
  [{ ageMonths: 2, birthYear: 2021 }, '2027-08-01', ['adult']],
  [{ foundDate: '2027-05-01' }, '2027-06-30', ['baby', 'young']],
  [{ foundDate: '2027-05-01' }, '2027-07-01', ['young']],
  [{ birthYear: 2020 }, '2027-12-31', ['adult']],
  [{ birthYear: 2020 }, '2028-01-01', ['senior']],
  [{ birthYear: null }, '2027-08-01', []],
])('%j on %s is %j', (fields, today, groups) => {
  expect(ageGroupsOf({ ...found, ...fields }, today)).toEqual(groups)
})

test.each([
  [4.9, ['tiny', 'small']],
  [5, ['small']],
  [10, ['medium']],
  [25, ['large']],
  [null, []],
])('%s kg is %j', (weightKg, sizes) => {
  expect(sizesOf({ weightKg })).toEqual(sizes)
})
