import { koreaDay, type Animal, type AnimalFilter, type Listed } from '@adoption/shared'
import { ApiError } from '../../lib/api-error'
import { createRecords } from '../animal/records'
import type { Context } from '../context'
import type { Gallery } from '../gallery'
import type { Regions } from '../regions'
import { createShelters } from '../shelter'
import { answerOf, createAnswerCache, type Answer } from './answers'
import { countArrivals, countValues } from './counts'
import { matchingAmong } from './matching'
import { createMirror } from './mirror'
import { createNames } from './names'
import { buildPage } from './page'
import { relatedTo } from './related'
import { createScenes } from './scenes'
import type { CountQuery, DatedFilter, ListQuery, Sources } from './sources'
import { listSuggestions } from './suggestions'

export type { Answer } from './answers'

const decoder = new TextDecoder()
const jsonAnswer = (body: object) => answerOf(Buffer.from(JSON.stringify(body)))

export async function createCatalogue(
  context: Context,
  { regions, gallery }: { regions: Regions; gallery: Gallery }
) {
  const shelters = createShelters(context, regions)
  const countFoundWith = (animal: Animal): number => mirror.foundWith(animal).length
  const records = createRecords(context, gallery, shelters, countFoundWith)
  const answers = createAnswerCache(context.config.RESPONSE_CACHE_MB)

  function drop(noticeNo?: string) {
    records.drop(noticeNo)
    answers.drop(noticeNo)
  }

  gallery.onChange(drop)
  const mirror = await createMirror(context, {
    shelters,
    async reloadDirectory() {
      await regions.reload()
      await shelters.reload()
      drop()
    },
    onAnimal: records.drop,
    onChange: answers.drop,
  })
  const names = createNames(regions, shelters, mirror.shelterNames)
  const sceneOf = createScenes(context, regions, [mirror.listing])
  const sources: Sources = { mirror, records, names, sceneOf }

  const keyOf = (address: string) => koreaDay(context.now()) + address

  /** Checks the filter, and keeps the answer under the address that asked for it. */
  const kept =
    <Query extends AnimalFilter>(build: (query: Query) => Answer | Promise<Answer>) =>
    (query: Query, address: string) =>
      answers.get(keyOf(address), () => names.check(query).then(() => build(query)))

  async function findMany(noticeNos: string[]) {
    const found = await records.read(noticeNos)
    return new Map(
      [...found].map(([key, json]) => [key, JSON.parse(decoder.decode(json)) as Animal])
    )
  }

  async function findOne(noticeNo: string) {
    const animal = (await findMany([noticeNo])).get(noticeNo)
    if (!animal) throw new ApiError('not_found', `No animal has the notice number ${noticeNo}`)
    return animal
  }

  return {
    page: kept((query: ListQuery) => buildPage(sources, query)),
    facets: kept((query: DatedFilter) => jsonAnswer(countValues(sources, query))),
    suggestions: kept((query: DatedFilter) => jsonAnswer(listSuggestions(sources, query))),
    /** What was last answered to this address, while that still holds. */
    readyPage: (address: string) => answers.ready(keyOf(address)),
    regionList: () => answers.get('regions', async () => jsonAnswer(regions.list())),
    counts: (query: CountQuery) => names.check(query).then(() => countArrivals(sources, query)),
    names: names.nameAll,
    /** Rejects a filter with an unknown region, breed or shelter. Never call it in a transaction. */
    check: names.check,
    /** Gives those of these animals that a filter would list. It may be called in a transaction. */
    matching: <A extends Listed>(animals: A[]) =>
      matchingAmong(animals, batch => createScenes(context, regions, [batch, mirror.listing])),
    async animal(noticeNo: string) {
      const { syncedAt } = mirror.state
      return { ...(await findOne(noticeNo)), syncedAt }
    },
    async related(noticeNo: string) {
      const { foundWith, similar } = relatedTo(sources, await findOne(noticeNo))
      const found = await findMany([...foundWith, ...similar])
      const whole = (noticeNos: string[]) => noticeNos.flatMap(key => found.get(key) ?? [])
      return { foundWith: whole(foundWith), similar: whole(similar) }
    },
    async shelter(id: string) {
      const shelter = await shelters.find(id)
      if (!shelter) throw new ApiError('not_found', `No shelter has the id ${id}`)
      return shelter
    },
    freshness() {
      const { revision, directoryRevision, syncedAt, firstImport } = mirror.state
      return { edition: `${revision}.${directoryRevision}`, syncedAt, firstImport }
    },
    /** The known ones among these keys, however old. Never call it inside a transaction. */
    findMany,
    /** Resolves once this server shows everything that has been committed. */
    refresh: mirror.refresh,
  }
}

export type Catalogue = Awaited<ReturnType<typeof createCatalogue>>
