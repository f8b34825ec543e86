import { getTableName } from 'drizzle-orm'
import * as tables from '../../db/schema/wishlist'

/** Puts every member back to having never had a wishlist. */
export async function emptyWishlists(server) {
  const deletions = Object.values(tables)
    .map(getTableName)
    .map(name => `no_${name} as (delete from ${name})`)
  await server.services.context.database.executeSql(`with ${deletions.join()} select`)
}

/** The first so many animals of the list, closed ones included. */
export async function listAnimals(server, count, stage = 'any') {
  const animals = []
  let cursor = ''
  while (animals.length < count) {
    const { body } = await server.call('GET', `/animals?stage=${stage}&limit=100${cursor}`)
    animals.push(...body.items)
    if (!body.nextCursor) break
    cursor = `&cursor=${encodeURIComponent(body.nextCursor)}`
  }
  if (animals.length < count) throw new Error(`The server lists only ${animals.length} animals`)
  return animals.slice(0, count)
}

/** One member's wishlist calls. `query` holds such as `device`, `sequence` and `ageMs`. */
export function wishlistOf(server, { token }) {
  const write =
    method =>
    (animal, query = {}) =>
      server.call(
        method,
        `/wishlist/${encodeURIComponent(animal.noticeNo)}?${new URLSearchParams(query)}`,
        { token }
      )
  const get = async () => (await server.call('GET', '/wishlist', { token })).body
  return {
    get,
    keys: async () => (await get()).items.map(item => item.noticeNo),
    add: write('PUT'),
    remove: write('DELETE'),
    notes: async () => (await server.call('GET', '/notes', { token })).body.items,
    note: ({ noticeNo }, body) =>
      server.call('PATCH', `/notes/${encodeURIComponent(noticeNo)}`, { token, body }),
    merge: items =>
      server.call('POST', '/wishlist/merge', {
        token,
        body: {
          items: items.map(({ noticeNo, addedAt, device, sequence }) => ({
            noticeNo,
            addedAt,
            device,
            sequence,
          })),
        },
      }),
  }
}

/** Gives each of these animals the same note, without a call for each. */
export function fillNotes(server, { id: userId }, animals, text) {
  const note = { userId, texts: [text], step: 'interested', addedAt: new Date(), receipts: [] }
  const rows = animals.map(({ noticeNo }) => ({ ...note, noticeNo }))
  return server.services.context.db.insert(tables.wishlistNotes).values(rows)
}
