import { wishlistItems, wishlistReceipts, wishlists } from '../../db/schema/wishlist'

/** Puts every member back to having never had a wishlist. */
export async function emptyWishlists(server) {
  for (const table of [wishlistItems, wishlistReceipts, wishlists]) {
    await server.services.context.db.delete(table)
  }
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

/** One member's wishlist calls. `query` holds `device`, `sequence` and `addedAt`. */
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
