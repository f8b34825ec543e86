import { addDays, CLAIM_DAYS, koreaDay, type Kind, type Day } from '@adoption/shared'
import { PROCESS_STATES, type Status } from '../format/choices'
import {
  applyFields,
  compactDay,
  pad,
  timestamp,
  type AnimalRow,
  type Fields,
  type RegionYear,
} from '../format/rows'
import { createOffices, type Office } from './offices'
import { photoFields } from './photo-names'
import { createRandom, type Random, type Weighted } from './random'
import { placeName } from './shelters'
import { inventSlips, inventTraits } from './traits'

export interface NewAnimal {
  kind?: Kind
  /** As a record gives it, such as `서울특별시 강남구`. */
  region?: string
  breed?: string
  status?: Status
  /** How many, from 0 to 8. */
  photos?: number
  foundDate?: Day
  /** Null leaves the field out. */
  noticeStart?: Day | null
  noticeEnd?: Day | null
  noticeNo?: string
  fields?: Fields
}

export interface Population {
  animals: number
  /** Intakes are spread over this many days, ending today. */
  days: number
  /** The exact share still in care. By default most recent intakes are, and few old ones. */
  inCareShare?: number
}

interface CountryOptions {
  seed: number
  year: RegionYear
  photoOrigin: string
  now: () => Date
}

const KIND_MIX: Weighted<Kind> = [
  [57, 'dog'],
  [39, 'cat'],
  [4, 'other'],
]
const OUTCOMES: Weighted<Status> = [
  [38, 'adopted'],
  [24, 'returned'],
  [18, 'deceased'],
  [10, 'euthanised'],
  [6, 'transferred'],
  [4, 'released'],
]
const PHOTO_COUNTS = [2, 8, 42, 26, 10, 5, 3, 2, 2].map((weight, count) => [weight, count] as const)

function noticeLength(random: Random) {
  if (random.chance(0.07)) return 0
  return random.chance(0.57) ? CLAIM_DAYS : random.int(7, 18)
}

function isStillInCare(index: number, age: number, share: number | undefined, random: Random) {
  if (share === undefined) return random.chance(Math.max(0.2, 0.95 - age / 70))
  return Math.floor((index + 1) * share) > Math.floor(index * share)
}

export function createCountry({ seed, year, photoOrigin, now }: CountryOptions) {
  const offices = createOffices(year, createRandom(`offices ${seed}`))
  const random = createRandom(`animals ${seed}`)
  // Numbered from the clock, so that a restarted demo does not insert the same animal again.
  let insertedSerial = 50_000 + (Math.floor(now().getTime() / 1000) % 40_000)

  function baseRow({ district }: Office, serial: number, found: Day, status: Status): AnimalRow {
    const [foundYear, number] = [found.slice(0, 4), pad(serial, 5)]
    return {
      desertionNo: `4${district.code.slice(0, 5)}${foundYear}${number}`,
      noticeNo: `${district.province.shortName}-${placeName(district)}-${foundYear}-${number}`,
      happenDt: compactDay(found),
      processState: PROCESS_STATES[status],
      careOwnerNm: '홍길동',
    }
  }

  const photosOf = ({ desertionNo }: AnimalRow, found: Day, count: number) => {
    const serial = desertionNo.slice(1, 6) + desertionNo.slice(10)
    return { origin: photoOrigin, found, serial, count }
  }

  function populate({ animals, days, inCareShare }: Population) {
    const [today, rightNow] = [koreaDay(now()), timestamp(now())]
    const calendar = new Map<number, Day>()
    const dayAt = (age: number) =>
      calendar.get(age) ?? calendar.set(age, addDays(today, -age)).get(age) ?? today

    return Array.from({ length: animals }, (_, index) => {
      const age = Math.floor(((animals - 1 - index) * days) / animals)
      const found = dayAt(age)
      const office = offices.pick(random)
      const shelter = (random.chance(0.45) && office.clinic) || office.main
      const inCare = isStillInCare(index, age, inCareShare, random)
      const status = inCare ? 'protecting' : random.weighted(OUTCOMES)
      const updated = dayAt(inCare ? age : random.int(Math.max(0, age - 20), age))
      const updTm = `${updated} ${random.int(10, 18)}:${random.int(10, 59)}:00.0`

      const row = baseRow(office, ++office.intakes, found, status)
      applyFields(row, inventTraits(random.weighted(KIND_MIX), found, random))
      applyFields(row, photoFields(photosOf(row, found, random.weighted(PHOTO_COUNTS)), random))
      applyFields(row, shelter.contact)
      row.orgNm = random.pick(office.names)
      row.noticeSdt = row.happenDt
      row.noticeEdt = compactDay(dayAt(age - noticeLength(random)))
      row.updTm = updTm < rightNow ? updTm : rightNow
      if (random.chance(0.04)) row.rfidCd = `410000000${random.int(100_000, 999_999)}`
      if (status === 'deceased' || status === 'euthanised') row.endReason = '질병 악화'
      applyFields(row, inventSlips(row, random))
      return row
    })
  }

  /** A record without any of the provider's quirks, and its shelter. */
  function admit(animal: NewAnimal) {
    const { kind = 'dog', region = '서울특별시 강남구', status = 'protecting', photos = 2 } = animal
    const { foundDate = koreaDay(now()), noticeStart = foundDate } = animal
    const { noticeEnd = addDays(noticeStart ?? foundDate, CLAIM_DAYS) } = animal
    const office = offices.nearest(region)
    const row = baseRow(office, ++insertedSerial, foundDate, status)
    applyFields(row, {
      ...inventTraits(kind, foundDate, random, animal.breed),
      ...photoFields(photosOf(row, foundDate, photos)),
      ...office.main.contact,
      orgNm: region,
      noticeNo: animal.noticeNo ?? row.noticeNo,
      noticeSdt: noticeStart ? compactDay(noticeStart) : undefined,
      noticeEdt: noticeEnd ? compactDay(noticeEnd) : undefined,
      updTm: timestamp(now()),
      ...animal.fields,
    })
    return { row, shelter: office.main.listing }
  }

  return { shelters: offices.listings, populate, admit }
}
