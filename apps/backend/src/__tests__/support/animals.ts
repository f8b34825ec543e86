import { expect } from 'vitest'

/** The answer to a GET that must succeed. An array becomes a repeated parameter. */
export async function ask(server, path, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map(value => [name, value])
  )
  const { status, body } = await server.call('GET', `${path}?${new URLSearchParams(pairs)}`)
  expect(status, JSON.stringify(body.error)).toBe(200)
  return body
}

export const listAnimals = (server, query = {}) => ask(server, '/animals', query)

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
