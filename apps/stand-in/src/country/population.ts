import { addDays, koreaDay, type Day, type Kind } from '@adoption/shared'
import type { Status } from '../format/choices'
import { applyFields, compactDay, timestamp, type AnimalRow } from '../format/rows'
import { adoptionSteps } from './adoption-steps'
import { inventFind, isInfant } from './finds'
import { inventNotice } from './notices'
import { baseRow, photoSerial } from './numbering'
import type { Office } from './offices'
import { photoFields } from './photo-names'
import { PROVINCES } from './provinces'
import type { Random, Weighted } from './random'
import { inventSlips, inventTraits } from './traits'

export interface Population {
  animals: number
  /** Intakes are spread over this many days, ending today. */
  days: number
  /** The exact share still in care. By default most recent intakes are, and few old ones. */
  inCareShare?: number
}

interface Setting {
  pickOffice: (random: Random) => Office
  photoOrigin: string
  now: Date
  random: Random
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
/** How many are found together. Nearly half of all animals come in with others. */
const GROUP_SIZES = [77, 10, 5, 3, 2.5, 1, 1, 0.5].map((weight, at) => [weight, at + 1] as const)

function isStillInCare(index: number, age: number, share: number | undefined, random: Random) {
  if (share === undefined) return random.chance(Math.max(0.2, 0.95 - age / 70))
  return Math.floor((index + 1) * share) > Math.floor(index * share)
}

/** Oldest first. */
export function populate({ animals, days, inCareShare }: Population, setting: Setting) {
  const { pickOffice, photoOrigin: origin, now, random } = setting
  const [today, rightNow] = [koreaDay(now), timestamp(now)]
  const steps = adoptionSteps(Number(today.slice(0, 4)))
  const calendar = new Map<number, Day>()
  const dayAt = (age: number) =>
    calendar.get(age) ?? calendar.set(age, addDays(today, -age)).get(age) ?? today
  const ageOf = (index: number) => Math.floor(((animals - 1 - index) * days) / animals)

  function inventIntake(index: number) {
    const age = ageOf(index)
    let count = random.weighted(GROUP_SIZES)
    while (index + count > animals || ageOf(index + count - 1) !== age) count--
    const office = pickOffice(random)
    const shelter =
      (random.chance(0.5) && office.shared) || (random.chance(0.45) && office.clinic) || office.main
    const find = inventFind(random.weighted(KIND_MIX), count, random)
    const notice = inventNotice(find, age, random)
    // Only the shared shelters of the first few provinces describe their adoptions.
    const ownSteps = shelter === office.shared && steps[PROVINCES.indexOf(office.district.province)]
    const fields = {
      ...shelter.contact,
      ...ownSteps,
      orgNm: random.pick(office.names),
      noticeSdt: compactDay(dayAt(age - notice.start)),
      noticeEdt: compactDay(dayAt(age - notice.end)),
    }
    return { age, office, find, fields }
  }

  function inventRow(
    index: number,
    { age, office, find, fields }: ReturnType<typeof inventIntake>
  ) {
    const found = dayAt(age)
    const inCare = isStillInCare(index, age, inCareShare, random)
    const status = inCare ? 'protecting' : random.weighted(OUTCOMES)
    const updated = dayAt(inCare ? age : random.int(Math.max(0, age - 20), age))
    const updTm = `${updated} ${random.int(10, 18)}:${random.int(10, 59)}:00.0`

    const row = baseRow(office, ++office.intakes, found, status)
    const photos = { origin, found, serial: photoSerial(row), count: random.weighted(PHOTO_COUNTS) }
    applyFields(row, inventTraits(find, found, random))
    applyFields(row, photoFields(photos, random))
    applyFields(row, fields)
    row.updTm = updTm < rightNow ? updTm : rightNow
    if (!isInfant(find) && random.chance(0.07))
      row.rfidCd = `410000000${random.int(100_000, 999_999)}`
    if (status === 'deceased' || status === 'euthanised') row.endReason = '질병 악화'
    applyFields(row, inventSlips(row, random))
    return row
  }

  const rows: AnimalRow[] = []
  while (rows.length < animals) {
    const intake = inventIntake(rows.length)
    for (let left = intake.find.count; left > 0; left--) rows.push(inventRow(rows.length, intake))
  }
  return rows
}
