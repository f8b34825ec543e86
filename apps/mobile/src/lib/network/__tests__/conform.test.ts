import { animalSchema, api } from '@adoption/shared'
import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { answerCalls } from '@/__tests__/support/account-server'
import { anAnimal } from '@/__tests__/support/animal'
import { readSnapshot } from '@/lib/cache/saved-queries'
import { request } from '../api'
import { conform } from '../conform'

const animal = animalSchema.parse(anAnimal({ imageUrls: ['/a'], imageInfo: [null] }))

describe('from a newer server', () => {
  test('unknown values read as their catch-all or leave their list, and unknown fields stay', async () => {
    const newer = {
      ...animal,
      kind: 'bird',
      sex: 'X',
      status: 'fostered',
      otherOutcome: 'escaped',
      shelter: { ...animal.shelter, closedOn: ['chuseok', 'sun'] },
      videoUrl: '/v',
    }
    answerCalls({ 'post /animals/lookup': { items: [newer] } })
    const { items } = await request(api.lookUpAnimals, { body: { items: [] } })
    expect(items).toEqual([{ ...animal, kind: 'other', sex: 'U', status: 'other', videoUrl: '/v' }])
  })

  test('an alert of an unknown type is still shown', async () => {
    const alert = { id: crypto.randomUUID(), title: 'Visit day', sentAt: animal.updatedAt }
    answerCalls({ 'get /notifications': { items: [{ ...alert, type: 'visitDue' }] } })
    const page = await request(api.listNotifications, { query: {} })
    expect(api.listNotifications.response.parse(page).items).toMatchObject([alert])
  })

  test('an unknown error code reads as the general one', async () => {
    answerCalls({ 'get /about': 'out_of_treats' })
    await expect(request(api.getAbout, {})).rejects.toMatchObject({ code: 'internal' })
  })
})

describe('from an older app', () => {
  test("a saved post's animal gets the fields that it lacks", () => {
    const { vaccinations, imageInfo, ...linkedAnimal } = animal
    const items = [{ id: 'post', createdAt: animal.updatedAt, linkedAnimal }]
    const queries = [
      { queryKey: ['member', 'listPosts'], state: { data: { pages: [{ items }] } } },
      { queryKey: ['since removed'], state: { data: 1 } },
    ]
    const read = readSnapshot(JSON.stringify({ clientState: { queries } })).clientState.queries
    expect(read).toHaveLength(1)
    expect(read[0].state.data.pages[0].items[0].linkedAnimal).toEqual({ ...animal, imageInfo: [] })
  })

  test('whatever fields are missing or strange, an animal with its two dates comes out valid', () => {
    const { foundDate, updatedAt, ...rest } = animal
    const strange = fc.constantFrom(undefined, null, true, [{}, null, true], {})
    const damage = fc.dictionary(fc.constantFrom(...Object.keys(rest)), strange)
    fc.assert(
      fc.property(damage, fields => {
        animalSchema.parse(conform(animalSchema, { ...animal, ...fields }))
      }),
      { seed: 1 }
    )
    expect(conform(animalSchema, rest)).toBeUndefined()
  })
})

test('a value that needs no mending comes back itself', () => {
  expect(conform(animalSchema, animal)).toBe(animal)
})
