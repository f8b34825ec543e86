import { isInCare, type Animal, type Shelter } from '@adoption/shared'

export interface ShelterGroup {
  key: string
  shelter: Shelter
  animals: [Animal, ...Animal[]]
}

const spellingOf = ({ name, address }: Shelter) => `${name}\n${address}`

/**
 * Nearest first and then by name, so that no group moves when an animal leaves it. Those with
 * nobody left in care come last.
 */
export function groupByShelter(animals: Animal[], kmTo: (animal: Animal) => number | undefined) {
  // A copy that 0.1.0 saved has no `placeId`.
  const placed = animals.map(({ shelter }) => shelter).filter(({ placeId }) => placeId)
  const places = new Map(placed.map(shelter => [spellingOf(shelter), shelter.placeId]))
  const groups = new Map<string, ShelterGroup>()
  for (const animal of animals) {
    const { shelter } = animal
    const key = shelter.placeId || (places.get(spellingOf(shelter)) ?? spellingOf(shelter))
    const group = groups.get(key)
    if (!group) groups.set(key, { key, shelter, animals: [animal] })
    else {
      group.animals.push(animal)
      if (group.shelter.phone === null) group.shelter = shelter
    }
  }
  return [...groups.values()]
    .map(group => ({
      group,
      closed: Number(!group.animals.some(isInCare)),
      km: kmTo(group.animals[0]) ?? Number.MAX_VALUE,
    }))
    .sort(
      (a, b) =>
        a.closed - b.closed ||
        a.km - b.km ||
        (spellingOf(a.group.shelter) < spellingOf(b.group.shelter) ? -1 : 1)
    )
    .map(({ group }) => group)
}
