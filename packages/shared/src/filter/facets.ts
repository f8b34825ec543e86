import { colours, kindChoices, neuterStates, sexes, tags } from '../api/animal'
import { ageGroups, byAge } from './age'
import { readFrom, type Dimension } from './dimension'
import { sizes, sizesOf } from './size'

/** A parameter that takes several values, of which an animal must have one. */
export interface Facet extends Dimension {
  /** For the API's reference. */
  description: string
  /** Shelters guess it, so under `bestMatch` it ranks the animals and excludes none. */
  guessed: boolean
  /** The value that says that nobody knows. */
  unknown?: string
  /** How the sheet offers its values: a `list` has a search box, and takes its names from the server. */
  control: 'places' | 'list' | 'swatches' | 'chips'
  /** Whether the sheet shows it at once, or under "More filters". */
  section: 'main' | 'more'
}

const byRegion: Dimension<string | null> = {
  trait: animal => animal.regionCode,
  follows: ({ atlas }) => atlas,
  valuesOf: (code, { atlas }) => (code === null ? [] : atlas.covering(code)),
}

const table = {
  region: {
    ...byRegion,
    description: 'Where it was found: the code of a province, a district or a former region',
    guessed: false,
    control: 'places',
    section: 'main',
  },
  size: {
    ...readFrom(sizesOf),
    values: sizes,
    description: 'Under 5 kg (also `small`), under 10 kg, under 25 kg, 25 kg or more',
    guessed: true,
    control: 'chips',
    section: 'main',
  },
  age: {
    ...byAge,
    values: ageGroups,
    description: 'Under six months (also `young`); by birth year up to 1, 2 to 7, 8 or more years',
    guessed: true,
    control: 'chips',
    section: 'main',
  },
  colour: {
    ...readFrom(animal => animal.colours),
    values: colours,
    description: 'A colour or pattern of its coat',
    guessed: true,
    control: 'swatches',
    section: 'main',
  },
  tag: {
    ...readFrom(animal => animal.tags),
    values: tags,
    description: "Read from the shelter's note",
    guessed: true,
    control: 'chips',
    section: 'main',
  },
  breed: {
    ...readFrom(({ breedKey }) => (breedKey ? [breedKey] : [])),
    description: "An animal's `breedKey`, as `GET /facets` lists them",
    guessed: true,
    control: 'list',
    section: 'main',
  },
  sex: {
    ...readFrom(animal => [animal.sex]),
    values: sexes,
    description: 'Male, female, unknown',
    guessed: true,
    unknown: 'U',
    control: 'chips',
    section: 'more',
  },
  neutered: {
    ...readFrom(animal => [animal.neutered]),
    values: neuterStates,
    description: 'Yes, no, unknown',
    guessed: true,
    unknown: 'U',
    control: 'chips',
    section: 'more',
  },
  shelter: {
    ...readFrom(({ shelter }) => (shelter.placeId ? [shelter.placeId] : [])),
    description: "A shelter's `placeId`, as `GET /facets` lists them",
    guessed: false,
    control: 'list',
    section: 'more',
  },
} satisfies Record<string, Facet>

export type FacetName = keyof typeof table

export type FacetValue<Name extends FacetName> = (typeof table)[Name] extends {
  values: readonly (infer Value)[]
}
  ? Value
  : string

/** Every facet, in the order of the sheet and the chips. All else follows from this table. */
export const facets: { [Name in FacetName]: (typeof table)[Name] & Facet } = table

export const facetNames = Object.keys(facets) as FacetName[]

export const byKind: Dimension = {
  ...readFrom(animal => ['all', animal.kind]),
  values: kindChoices,
}
