import {
  endingSoonRank,
  foldText,
  isAtStage,
  urgencyOf,
  type AnimalFilter,
  type Day,
  type Urgency,
} from '@adoption/shared'
import type { Regions } from '../regions'
import { dayNumber, searchText, traitBits, type Entry } from './entry'
import type { Listing } from './listing'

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

const hasAge = ({ birthYear }: Entry, age: AnimalFilter['age'], year: number) =>
  birthYear !== null && ageGroupOf(year - birthYear) === age

const hasWords = ({ looksText, shelterText, ownText }: Entry, words: string[]) =>
  words.every(
    word => looksText.includes(word) || shelterText.includes(word) || ownText.includes(word)
  )

function wordsBeyondRegion(words: string[], regions: Regions, code: string | null) {
  if (words.length === 0) return words
  const names = searchText(...regions.lineage(code).flatMap(({ name, nameEn }) => [name, nameEn]))
  return words.filter(word => !names.includes(word))
}

/** One pass gives the totals and the page. It has one more place than `limit` if more follow. */
export function search(listing: Listing, regions: Regions, request: Search) {
  const { filter, revision, after } = request
  const today = dayNumber(request.today)
  const listedFrom = dayNumber(request.listedFrom)
  const year = Number(request.today.slice(0, 4))
  const allWords = [...new Set(foldText(filter.q ?? '').match(/[^\s,|]+/g))]
  const { places, offer } = shortlist(request.limit + 1)
  const urgent = { endsSoon: 0, noticeEnded: 0 }
  const isByIntake = filter.sort === 'newest'
  let total = 0

  function rankOf(entry: Entry) {
    const key = entry.formerSortKeys?.find(({ until }) => until > revision) ?? entry
    const byDay = isByIntake ? -key.foundDay : endingSoonRank(key.endDay - today, key.inCare)
    return byDay * RANKS_PER_DAY - entry.firstRevision
  }

  const standingOf = (urgency: Urgency | null) => ({
    isWanted: isAtStage(filter.stage, urgency),
    endsSoon: isAtStage('endsSoon', urgency),
    noticeEnded: isAtStage('noticeEnded', urgency),
  })
  const closed = standingOf(null)
  const inCare = tabulate(daysToEnd => standingOf(urgencyOf(daysToEnd)))
  const traits = traitBits(filter)

  for (const code of filter.region ? regions.coveredBy(filter.region) : listing.shelves.keys()) {
    const words = wordsBeyondRegion(allWords, regions, code)
    for (const entry of listing.shelves.get(code) ?? []) {
      if ((entry.traits & traits) !== traits || entry.foundDay < listedFrom) continue
      if (!entry.inCare && !closed.isWanted) continue
      if (filter.age && !hasAge(entry, filter.age, year)) continue
      if (words.length > 0 && !hasWords(entry, words)) continue
      const standing = entry.inCare ? inCare(entry.endDay - today) : closed
      if (standing.endsSoon) urgent.endsSoon++
      if (standing.noticeEnded) urgent.noticeEnded++
      if (!standing.isWanted) continue
      total++
      const rank = rankOf(entry)
      const isUnseen =
        !after || rank > after.rank || (rank === after.rank && entry.noticeNo > after.noticeNo)
      if (isUnseen) offer(rank, entry.noticeNo)
    }
  }
  return { places, total, urgent }
}
