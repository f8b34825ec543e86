import { addDays, type Day } from '@adoption/shared'
import { isDeepStrictEqual } from 'node:util'
import { parseAnimal } from './animal-record'
import { fieldsOf, textOf } from './fields'
import { ProviderError } from './provider-error'
import { parseShelter } from './shelter-record'
import { createTally } from './tally'
import { createTransport, type ProviderOptions, type Query } from './transport'

const ANIMALS = '/abandonmentPublicService_v2/abandonmentPublic_v2'
const PROVINCES = '/abandonmentPublicService_v2/sido_v2'
const DISTRICTS = '/abandonmentPublicService_v2/sigungu_v2'
const SHELTERS = '/animalShelterSrvc_v2/shelterInfo_v2'

/** The provider answers a range of over 1,095 days with success and no rows. */
const LONGEST_RANGE_DAYS = 1000
const MOST_PAGES = 500

export interface AnimalSearch {
  /** The days of intake, both included. */
  from: Day
  to: Day
  updated?: { from: Day; to: Day }
}

export interface ListedRegion {
  code: string
  name: string
}

const compact = (day: Day) => day.replaceAll('-', '')

function* queriesOf({ from, to, updated }: AnimalSearch): Generator<Query> {
  const byUpdate = updated && { bgupd: compact(updated.from), enupd: compact(updated.to) }
  for (let last = to; last >= from; last = addDays(last, -LONGEST_RANGE_DAYS)) {
    const first = addDays(last, 1 - LONGEST_RANGE_DAYS)
    yield { bgnde: compact(first > from ? first : from), endde: compact(last), ...byUpdate }
  }
}

export function createProvider(options: ProviderOptions) {
  const fetchPage = createTransport(options)

  /** Reads up to and including an empty page, fetching the next one while the caller works. */
  async function* walk(path: string, query: Query = {}) {
    let previous: unknown[] = []
    let next = fetchPage(path, query)
    try {
      for (let pageNo = 1; ; pageNo++) {
        const page = await next
        if (page.rows.length === 0) {
          yield page
          return
        }
        if (pageNo > MOST_PAGES || isDeepStrictEqual(page.rows, previous)) {
          throw new ProviderError("The provider's pages do not end")
        }
        previous = page.rows
        next = fetchPage(path, query, pageNo + 1)
        // Its failure is thrown by the `await` above, which may come later than the rejection.
        next.catch(() => {})
        yield page
      }
    } finally {
      await Promise.allSettled([next])
    }
  }

  async function regionsAt(path: string, query: Query = {}): Promise<ListedRegion[]> {
    const { rows } = await fetchPage(path, query)
    return rows
      .map(fieldsOf)
      .map(row => ({ code: textOf(row.orgCd), name: textOf(row.orgdownNm) }))
      .filter(({ code, name }) => /^\d{7}$/.test(code) && name)
  }

  return {
    provinces: () => regionsAt(PROVINCES),
    districts: (provinceCode: string) => regionsAt(DISTRICTS, { upr_cd: provinceCode }),

    async shelters() {
      const shelters = []
      for await (const { rows } of walk(SHELTERS)) {
        shelters.push(...rows.flatMap(row => parseShelter(row) ?? []))
      }
      return shelters
    },

    /** Newest intake first, a page at a time. Throws unless the pages add up to the whole list. */
    async *animals(search: AnimalSearch) {
      for (const query of queriesOf(search)) {
        const tally = createTally()
        for await (const { rows, claimedTotal } of walk(ANIMALS, query)) {
          const page = rows.map(parseAnimal)
          tally.add(page, claimedTotal)
          if (page.length > 0) yield page
        }
        tally.finish()
      }
    },
  }
}

export type Provider = ReturnType<typeof createProvider>
