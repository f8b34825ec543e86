import type { api, InputOf } from '@adoption/shared'
import type { createRecords } from '../animal/records'
import type { Mirror } from './mirror'
import type { Names } from './names'
import type { SceneOf } from './scenes'

/** What the catalogue's answers are made from. */
export interface Sources {
  mirror: Mirror
  records: ReturnType<typeof createRecords>
  names: Names
  sceneOf: SceneOf
}

export type ListQuery = InputOf<typeof api.listAnimals>['query']
export type CountQuery = InputOf<typeof api.countAnimals>['query']
export type DatedFilter = InputOf<typeof api.listSuggestions>['query']
