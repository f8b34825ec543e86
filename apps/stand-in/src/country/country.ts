import { addDays, CLAIM_DAYS, koreaDay, type Kind, type Day } from '@adoption/shared'
import type { Status } from '../format/choices'
import { applyFields, compactDay, timestamp, type Fields, type RegionYear } from '../format/rows'
import { inventFind } from './finds'
import { baseRow, photoSerial } from './numbering'
import { createOffices } from './offices'
import { photoFields } from './photo-names'
import { populate, type Population } from './population'
import { createRandom } from './random'
import { inventTraits } from './traits'

export interface NewAnimal {
  kind?: Kind
  /** As a record gives it, such as `서울특별시 강남구`. */
  region?: string
  breed?: string
  status?: Status
  /** How many, from 0 to 8. */
  photos?: number
  /** Its photos are taller than they are wide. */
  upright?: boolean
  foundDate?: Day
  /** Null leaves the field out. */
  noticeStart?: Day | null
  noticeEnd?: Day | null
  noticeNo?: string
  fields?: Fields
}

interface CountryOptions {
  seed: number
  year: RegionYear
  photoOrigin: string
  now: () => Date
}

export function createCountry({ seed, year, photoOrigin, now }: CountryOptions) {
  const offices = createOffices(year, createRandom(`offices ${seed}`))
  const random = createRandom(`animals ${seed}`)
  // Numbered from the clock, so that a restarted demo does not insert the same animal again.
  let insertedSerial = 50_000 + (Math.floor(now().getTime() / 1000) % 40_000)

  /** A record without any of the provider's quirks, and its shelter. */
  function admit(animal: NewAnimal) {
    const { kind = 'dog', region = '서울특별시 강남구', status = 'protecting', photos = 2 } = animal
    const { foundDate = koreaDay(now()), noticeStart = foundDate } = animal
    const { noticeEnd = addDays(noticeStart ?? foundDate, CLAIM_DAYS) } = animal
    const office = offices.nearest(region)
    const row = baseRow(office, ++insertedSerial, foundDate, status)
    const album = { origin: photoOrigin, found: foundDate, serial: photoSerial(row) }
    applyFields(row, {
      ...inventTraits(inventFind(kind, 1, random, animal.breed), foundDate, random),
      ...photoFields({ ...album, count: photos, upright: animal.upright }),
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

  return {
    shelters: offices.listings,
    populate: (population: Population) =>
      populate(population, { pickOffice: offices.pick, photoOrigin, now: now(), random }),
    admit,
  }
}
