import type { Animal } from '@adoption/shared'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import type { Catalogue } from '../catalogue'
import type { Regions } from '../regions'

export type ChangedAnimal = Pick<
  Animal,
  'noticeNo' | 'kind' | 'breed' | 'breedEn' | 'regionCode' | 'status' | 'otherOutcome'
>

export interface AnimalChanges {
  /** First seen after the first complete import. Empty during that import and any re-import. */
  added: ChangedAnimal[]
  statusChanged: ChangedAnimal[]
}

/** Runs in the transaction that stores the changes; what it returns runs after the commit. */
export type ChangeHook = (tx: Db, changes: AnimalChanges) => Promise<(() => Promise<void>) | void>

export interface Sync {
  /** Resolves once the catalogue shows the result. `full` also reads what a day's first sync does. */
  run: (scope: 'recent' | 'full') => Promise<unknown>
  onChanges: (hook: ChangeHook) => void
}

export function createSync(
  _context: Context,
  _deps: { regions: Regions; catalogue: Catalogue }
): Sync {
  return { async run() {}, onChanges() {} }
}
