import { expect } from 'vitest'

export async function listAnimals(server, query = {}) {
  const { status, body } = await server.call('GET', `/animals?${new URLSearchParams(query)}`)
  expect(status, JSON.stringify(body.error)).toBe(200)
  return body
}

/** Every page of a list. `betweenPages` is given the animals so far. */
export async function walkAnimals(server, query = {}, betweenPages = async _animals => {}) {
  const animals = []
  let cursor
  do {
    if (cursor) await betweenPages(animals)
    const page = await listAnimals(server, { limit: 100, ...query, ...(cursor && { cursor }) })
    animals.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return animals
}

export const getAnimal = async (server, noticeNo) =>
  (await server.call('GET', `/animals/${encodeURIComponent(noticeNo)}`)).body

export const keysOf = animals => animals.map(animal => animal.noticeNo)
