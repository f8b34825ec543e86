import {
  endingSoonRank,
  isAtStage,
  urgencyOf,
  type AnimalFilter,
  type Day,
  type Urgency,
} from '@adoption/shared'
import type { Regions } from '../regions'
import { dayNumber, traitBits, type Entry } from './entry'
import type { Listing } from './listing'
import { hasWord, readSearch, wordsBeyond, type Word } from './search-words'
import type { Shelf } from './shelf'

export interface Place {
  rank: number
  noticeNo: string
}

export interface Search {
  filter: AnimalFilter
  today: Day
  listedFrom: Day
  /** Animals are placed as they stood at this revision, so none crosses a cursor by changing. */
  revision: number
  after?: Place
  limit: number
}

/** Within one day, the animals that this server learned of last come first. */
const RANKS_PER_DAY = 2 ** 26

const precedes = (rank: number, noticeNo: string, other: Place) =>
  rank < other.rank || (rank === other.rank && noticeNo < other.noticeNo)

/** Keeps the first so many of the places offered, in order. */
function shortlist(size: number) {
  const places: Place[] = []
  function offer(rank: number, noticeNo: string) {
    const last = places[size - 1]
    if (last && !precedes(rank, noticeNo, last)) return
    const at = places.findLastIndex(place => !precedes(rank, noticeNo, place)) + 1
    places.splice(at, 0, { rank, noticeNo })
    if (places.length > size) places.pop()
  }
  return { places, offer }
}

const ageGroupOf = (years: number) => (years <= 1 ? 'young' : years <= 7 ? 'adult' : 'senior')

/** Answers a question about a small whole number once, however many animals raise it. */
function tabulate<Answer extends object>(answer: (value: number) => Answer) {
  const [upwards, downwards]: [Answer[], Answer[]] = [[], []]
  return (value: number) =>
    value >= 0 ? (upwards[value] ??= answer(value)) : (downwards[-value] ??= answer(value))
}

const hasAges = (birthYear: number, ages: AnimalFilter['age'][], year: number) =>
  birthYear !== 0 && ages.every(age => age === ageGroupOf(year - birthYear))

const hasWords = (entry: Entry, words: Word[]) => words.every(word => hasWord(entry, word))

/** One pass gives the totals and the page. It has one more place than `limit` if more follow. */
export function search(listing: Listing, regions: Regions, request: Search) {
  const { filter, revision, after } = request
  const today = dayNumber(request.today)
  const listedFrom = dayNumber(request.listedFrom)
  const year = Number(request.today.slice(0, 4))
  const { conditions, words: allWords } = readSearch(filter.q)
  const { places, offer } = shortlist(request.limit + 1)
  const urgent = { endsSoon: 0, noticeEnded: 0 }
  const isByIntake = filter.sort === 'newest'
  let total = 0

  const rankByDay = (foundDay: number, endDay: number, isInCare: boolean) =>
    isByIntake ? -foundDay : endingSoonRank(endDay - today, isInCare)

  function rankAtRevision(entry: Entry) {
    const key = entry.formerSortKeys?.find(({ until }) => until > revision) ?? entry
    return rankByDay(key.foundDay, key.endDay, key.inCare)
  }

  const standingOf = (urgency: Urgency | null) => ({
    isWanted: isAtStage(filter.stage, urgency),
    endsSoon: isAtStage('endsSoon', urgency),
    noticeEnded: isAtStage('noticeEnded', urgency),
  })
  const closed = standingOf(null)
  const inCare = tabulate(daysToEnd => standingOf(urgencyOf(daysToEnd)))
  const wanted = [filter, ...conditions]
  const traits = wanted.reduce((bits, condition) => bits | traitBits(condition), 0)
  const ages = wanted.flatMap(({ age }) => age ?? [])

  function scan({ entries, columns }: Shelf, words: Word[]) {
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at] as Entry
      const foundDay = columns.foundDay[at] ?? 0
      const endDay = columns.endDay[at] ?? 0
      const isInCare = columns.inCare[at] === 1
      if (((columns.traits[at] ?? 0) & traits) !== traits || foundDay < listedFrom) continue
      if (!isInCare && !closed.isWanted) continue
      if (ages.length > 0 && !hasAges(columns.birthYear[at] ?? 0, ages, year)) continue
      if (words.length > 0 && !hasWords(entry, words)) continue
      const standing = isInCare ? inCare(endDay - today) : closed
      if (standing.endsSoon) urgent.endsSoon++
      if (standing.noticeEnded) urgent.noticeEnded++
      if (!standing.isWanted) continue
      total++
      const byDay = columns.hasMoved[at]
        ? rankAtRevision(entry)
        : rankByDay(foundDay, endDay, isInCare)
      const rank = byDay * RANKS_PER_DAY - (columns.firstRevision[at] ?? 0)
      const isUnseen =
        !after || rank > after.rank || (rank === after.rank && entry.noticeNo > after.noticeNo)
      if (isUnseen && rank <= (places[request.limit]?.rank ?? Infinity)) offer(rank, entry.noticeNo)
    }
  }

  for (const code of filter.region ? regions.coveredBy(filter.region) : listing.shelves.keys()) {
    const shelf = listing.shelves.get(code)
    if (shelf) scan(shelf, allWords.length > 0 ? wordsBeyond(regions.lineage(code), allWords) : [])
  }
  return { places, total, urgent }
}
