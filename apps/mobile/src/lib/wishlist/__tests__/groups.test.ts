import { expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import { groupByShelter } from '../groups'

const at = (noticeNo, shelter, status = 'protecting') =>
  anAnimal({ noticeNo, status, shelter: { ...anAnimal().shelter, ...shelter } })
const keysIn = groups => groups.map(({ animals }) => animals.map(animal => animal.noticeNo).join())

test('one place is one group, whatever its register numbers, and has any phone that it gives', () => {
  const groups = groupByShelter(
    [
      at('saved by 0.1.0', { id: '1', placeId: '', name: '가', phone: null }),
      at('elsewhere', { id: '9', placeId: '', name: '나' }),
      at('a', { id: '2', placeId: 'one', name: '가', phone: '02-1' }),
      at('b', { id: '3', placeId: 'one', name: '가 센터', phone: null }),
    ],
    () => undefined
  )
  expect(keysIn(groups)).toEqual(['saved by 0.1.0,a,b', 'elsewhere'])
  expect(groups[0].shelter.phone).toBe('02-1')
})

test('the nearest comes first, and one with nobody in care last', () => {
  const km = { closed: 1, far: 90, near: 5 }
  const animals = ['closed', 'unknown', 'far', 'near'].map(name =>
    at(name, { placeId: name, name }, name === 'closed' ? 'adopted' : 'protecting')
  )
  const groups = groupByShelter(animals, animal => km[animal.noticeNo])
  expect(keysIn(groups)).toEqual(['near', 'far', 'unknown', 'closed'])
})
