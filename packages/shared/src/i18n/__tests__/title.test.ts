import fc from 'fast-check'
import { expect, test } from 'vitest'
import { colours } from '../../api/animal'
import { BREEDS } from '../../vocabulary/breeds'
import { translator } from '../server'
import { animalTitle } from '../title'

const DOG = {
  kind: 'dog',
  breed: '믹스견',
  breedEn: 'Mixed-breed dog',
  colours: ['white'],
  birthYear: 2024,
  under60Days: false,
  ageMonths: null,
  weightKg: 3,
  weightRange: null,
  foundDate: '2027-01-04',
}
const CAT = { kind: 'cat', breed: '한국 고양이', breedEn: 'Korean Shorthair' }
const BABY = { birthYear: 2026, ageMonths: 3 }

const titlesOf = fields =>
  ['en', 'ko'].map(language =>
    animalTitle({ ...DOG, ...fields }, translator(language), language, '2027-01-09')
  )

test.each([
  ['White puppy, 3 kg', '흰색 아기 강아지, 3kg', BABY],
  ['White dog, 3 kg', '흰색 강아지, 3kg', { ...BABY, foundDate: '2026-08-01' }],
  [
    'Black & tan senior dog, 12.3 kg',
    '검은색·황갈색 노령견, 12.3kg',
    { colours: ['ginger', 'brown', 'black'], birthYear: 2015, weightKg: 12.34 },
  ],
  [
    'White Maltese puppy, 1–1.2 kg',
    '흰색 아기 말티즈, 1~1.2kg',
    { ...BABY, breed: '말티즈', breedEn: 'Maltese', weightRange: { min: 1, max: 1.2 } },
  ],
  [
    'Golden Retriever, 3 kg',
    '황색 골든 리트리버, 3kg',
    { breed: '골든 리트리버', breedEn: 'Golden Retriever', colours: ['ginger'] },
  ],
  [
    'Ginger tabby kitten, 350 g',
    '치즈색 줄무늬 아기 고양이, 350g',
    { ...CAT, ...BABY, colours: ['white', 'ginger', 'tabby'], weightKg: 0.35 },
  ],
  [
    'Calico cat, born 2024',
    '삼색 고양이, 2024년생',
    { ...CAT, colours: ['white', 'black', 'calico'], weightKg: null },
  ],
  ['Brown & white dog, 3 kg', '갈색 얼룩 강아지, 3kg', { colours: ['white', 'brown'] }],
  ['Brindle dog, 3 kg', '호피무늬 강아지, 3kg', { colours: ['tabby'] }],
  ['White rabbit, 3 kg', '흰색 토끼, 3kg', { kind: 'other', breed: '토끼', breedEn: 'Rabbit' }],
  ['Dog', '강아지', { breed: '', breedEn: null, colours: [], birthYear: null, weightKg: null }],
])('%s', (en, ko, fields) => expect(titlesOf(fields)).toEqual([en, ko]))

test('any breed in any coat has a title that fits a card', () => {
  const anyAnimal = fc.record({
    of: fc.constantFrom(...BREEDS),
    colours: fc.subarray([...colours]),
    ageMonths: fc.option(fc.nat(12)),
    birthYear: fc.option(fc.integer({ min: 2010, max: 2027 })),
    weightKg: fc.option(fc.double({ min: 0.01, max: 90, noNaN: true })),
  })
  const fits = ({ of, ...fields }) => {
    const [en, ko] = titlesOf({ ...fields, kind: of.kind, breed: of.ko, breedEn: of.en })
    expect(en).toMatch(/^[A-Z]/)
    expect(en + ko).not.toMatch(/Mixed|믹스[견묘]|[{}]|animal\.|undefined|null/)
    expect(en.length).toBeLessThanOrEqual(Math.max(34, of.en.length))
    expect(ko.length).toBeLessThanOrEqual(Math.max(21, of.ko.length))
  }
  fc.assert(fc.property(anyAnimal, fits), { seed: 15, numRuns: 500 })
})
