import { koreaDay, type Day } from '@adoption/shared'
import { Router } from 'express'
import { openCaptures } from '../country/captures'
import { createCountry, type NewAnimal } from '../country/country'
import { replacedPhotos, type PhotoChange } from '../country/photo-names'
import type { Population } from '../country/population'
import { regionLists } from '../country/regions'
import { PROCESS_STATES, type Status } from '../format/choices'
import { createFaults, type Fault } from './faults'
import { createGateway, type Call } from './gateway'
import { openJournal } from './journal'
import { photoRoutes } from './photo-routes'
import { createRegister } from './register'
import { providerRoutes } from './routes'
import { compactDay, type AnimalRow, type Fields, type RegionYear } from '../format/rows'

const ANIMALS_PER_EMPTY_ROW = 700

export interface ProviderOptions extends Partial<Population> {
  seed?: number
  /** A folder of real answers to replay in place of the invented country. */
  captures?: string
  /** A folder of photos, with dog, puppy, cat or kitty in their names, in place of drawings. */
  photos?: string
  /** The region lists to start with: 2026 for the invented country, 2025 for captures. */
  regions?: RegionYear
  /** A file that keeps inserted and changed animals for the next start. */
  journal?: string
  /** Called after every change to the data or the fault. */
  onChange?: () => void
}

export function createProvider(origin: string, now: () => Date, options: ProviderOptions) {
  const { animals = 3000, days = 60, inCareShare, seed = 1, onChange } = options
  const year = options.regions ?? (options.captures ? '2025' : '2026')
  const captures = options.captures ? openCaptures(options.captures, origin, now) : undefined
  const country = createCountry({ seed, year, photoOrigin: origin, now })
  const shelters = captures?.shelters ?? country.shelters
  const listsOf = captures?.regions ?? regionLists
  let regions = listsOf(year)

  const register = createRegister(now)
  if (captures) register.overlay(captures.animals)
  else {
    country.populate({ animals, days, inCareShare }).forEach((row, index) => {
      register.addAnimal(row)
      if ((index + 1) % ANIMALS_PER_EMPTY_ROW === 0) register.addMalformed({}, row)
    })
  }

  const journal = options.journal ? openJournal(options.journal, origin) : undefined
  if (journal) register.overlay(journal.animals)
  for (const number of journal?.withdrawn ?? []) register.setWithdrawn(number, true)

  function kept(row: AnimalRow) {
    journal?.keep(row, register.find(row.desertionNo).entry.withdrawn)
    return row
  }

  const update = (number: string, fields: Fields) => kept(register.update(number, fields))

  const faults = createFaults()
  const calls: Call[] = []
  const gateway = createGateway(faults, calls)
  const routes = Router().use(
    providerRoutes(gateway, { register, shelters, regions: () => regions, now }),
    photoRoutes(gateway, register, options.photos)
  )

  const announced =
    <Args extends unknown[], Result>(change: (...args: Args) => Result) =>
    (...args: Args) => {
      const result = change(...args)
      onChange?.()
      return result
    }

  const controls = {
    calls,
    /** Newest intake first, without malformed rows. */
    animals: register.animals,
    shelters: () => shelters,
    insertAnimal: announced((animal: NewAnimal = {}) => {
      const { row, shelter } = country.admit(animal)
      if (shelter && !shelters.includes(shelter)) shelters.push(shelter)
      register.addAnimal(row)
      return kept({ ...row })
    }),
    /** Serves `row` as it is, among today's intakes unless it has a `happenDt`. */
    insertRow: announced((row: unknown) => register.addMalformed(row)),
    /** `number` is a notice number or a desertion number, here and below. */
    setStatus: announced((number: string, status: Status) =>
      update(number, { processState: PROCESS_STATES[status] })
    ),
    setNoticeEnd: announced((number: string, end: Day) =>
      update(number, { noticeEdt: compactDay(end) })
    ),
    replacePhotos: announced((number: string, change: PhotoChange = {}) =>
      update(number, replacedPhotos(register.find(number).animal, origin, koreaDay(now()), change))
    ),
    updateAnimal: announced(update),
    removeAnimal: announced((number: string) => kept(register.setWithdrawn(number, true))),
    restoreAnimal: announced((number: string) => kept(register.setWithdrawn(number, false))),
    setFault: announced((fault: Fault | null) => faults.set(fault)),
    useRegions: announced((next: RegionYear) => {
      regions = listsOf(next)
    }),
    replay: announced((fileName: string) => {
      if (!captures) throw new Error('Only a stand-in started with `captures` can replay one')
      register.overlay(captures.later(fileName))
    }),
  }
  return { routes, controls }
}

export type ProviderControls = ReturnType<typeof createProvider>['controls']
