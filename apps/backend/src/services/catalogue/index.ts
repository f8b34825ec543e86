import { koreaDay, type Animal, type api, type InputOf, type Shelter } from '@adoption/shared'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Gallery } from '../gallery'
import type { Regions } from '../regions'
import { answerOf, createAnswerCache, type Answer } from './answers'
import { decodeCursor, encodeCursor } from './cursor'
import { createMirror } from './mirror'
import { createRecords } from '../animal/records'
import { search } from './search'
import { createShelters } from '../shelter'

export type { Answer } from './answers'
export { LISTED_DAYS } from './mirror'

type ListQuery = InputOf<typeof api.listAnimals>['query']

export interface Catalogue {
  /** Keeps the answer under the address that asked for it. */
  page: (query: ListQuery, address: string) => Promise<Answer>
  /** What `page` last gave for this address, while that still holds. */
  readyPage: (address: string) => Answer | undefined
  regionList: () => Promise<Answer>
  animal: (noticeNo: string) => Promise<Animal & { syncedAt: string | null }>
  shelter: (id: string) => Promise<Shelter>
  /** The known ones among these keys, however old. Never call it inside a transaction. */
  findMany: (noticeNos: string[]) => Promise<Map<string, Animal>>
  /** Resolves once this server shows everything that has been committed. */
  refresh: () => Promise<void>
}

const decoder = new TextDecoder()
const PAGE_START = Buffer.from('{"items":[')
const COMMA = Buffer.from(',')

function pageJson(items: Uint8Array[], rest: object) {
  const list = items.flatMap((item, index) => (index === 0 ? [item] : [COMMA, item]))
  return Buffer.concat([PAGE_START, ...list, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)])
}

export async function createCatalogue(
  context: Context,
  { regions, gallery }: { regions: Regions; gallery: Gallery }
): Promise<Catalogue> {
  const shelters = createShelters(context, regions)
  const records = createRecords(context, gallery, shelters)
  const answers = createAnswerCache(context.config.RESPONSE_CACHE_MB)

  function drop(noticeNo?: string) {
    records.drop(noticeNo)
    answers.drop(noticeNo)
  }

  gallery.onChange(drop)
  const mirror = await createMirror(context, {
    async reloadDirectory() {
      await regions.reload()
      await shelters.reload()
      drop()
    },
    onChange(noticeNos) {
      for (const noticeNo of noticeNos) records.drop(noticeNo)
      answers.drop()
    },
  })

  async function buildPage({ cursor, limit, today: deviceDay, ...filter }: ListQuery) {
    const after = cursor ? decodeCursor(cursor, filter.sort) : undefined
    // The cursor may come from a server that heard of a sync sooner.
    if (after && after.revision > mirror.state.revision) await mirror.refresh()
    const { syncedAt } = mirror.state
    const revision = after?.revision ?? mirror.state.revision
    const today = after?.today ?? deviceDay ?? koreaDay(context.now())
    const request = { filter, today, listedFrom: mirror.listedFrom(), revision, after, limit }
    const { places, total, urgent } = search(mirror.listing, regions, request)

    const last = places.length > limit ? places[limit - 1] : undefined
    const nextCursor = last ? encodeCursor({ sort: filter.sort, today, revision, ...last }) : null
    const noticeNos = places.slice(0, limit).map(place => place.noticeNo)
    const found = await records.read(noticeNos)
    const items = noticeNos.flatMap(noticeNo => found.get(noticeNo) ?? [])
    return answerOf(pageJson(items, { nextCursor, total, urgent, syncedAt }), noticeNos)
  }

  const keyOf = (address: string) => koreaDay(context.now()) + address

  async function findMany(noticeNos: string[]) {
    const found = await records.read(noticeNos)
    return new Map(
      [...found].map(([key, json]) => [key, JSON.parse(decoder.decode(json)) as Animal])
    )
  }

  return {
    page: (query, address) => answers.get(keyOf(address), () => buildPage(query)),
    readyPage: address => answers.ready(keyOf(address)),
    regionList: () =>
      answers.get('regions', async () => answerOf(Buffer.from(JSON.stringify(regions.list())))),
    async animal(noticeNo) {
      const { syncedAt } = mirror.state
      const animal = (await findMany([noticeNo])).get(noticeNo)
      if (!animal) throw new ApiError('not_found', `No animal has the notice number ${noticeNo}`)
      return { ...animal, syncedAt }
    },
    async shelter(id) {
      const shelter = await shelters.find(id)
      if (!shelter) throw new ApiError('not_found', `No shelter has the id ${id}`)
      return shelter
    },
    findMany,
    refresh: mirror.refresh,
  }
}
