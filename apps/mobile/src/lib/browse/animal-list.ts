import {
  countdown,
  daysBetween,
  endingSoonRank,
  isAtStage,
  isInCare,
  noticePeriod,
  type Animal,
  type AnimalFilter,
  type AnimalPage,
  type Day,
} from '@adoption/shared'

/** A page with the date that the server filtered and sorted it for. */
export type DatedPage = AnimalPage & { day: Day }

/** Animals whose notices end on one day keep their order. */
export function byEndingSoon(animals: Animal[], today: Day) {
  const rank = (animal: Animal) =>
    endingSoonRank(daysBetween(today, noticePeriod(animal).end), isInCare(animal))
  return animals
    .map(animal => ({ animal, rank: rank(animal) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ animal }) => animal)
}

/** The pages' animals. Those of another day are filtered and sorted again, to match their badges. */
export function animalsOn(today: Day, pages: DatedPage[], { stage, sort }: AnimalFilter) {
  const animals = pages.flatMap(page => page.items)
  if (pages.every(page => page.day === today)) return animals
  const staged = animals.filter(animal =>
    isAtStage(stage, countdown(animal, today)?.urgency ?? null)
  )
  return sort === 'endingSoon' ? byEndingSoon(staged, today) : staged
}
