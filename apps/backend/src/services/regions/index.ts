import type { Region } from '@adoption/shared'
import type { Context } from '../../context'

export interface Regions {
  /** Finds former regions too. */
  find: (code: string) => Region | undefined
  /** Every code that an animal found under this one may carry. Throws `unknown_region`. */
  coveredBy: (code: string) => ReadonlySet<string>
}

export async function createRegions(_context: Context): Promise<Regions> {
  return { find: () => undefined, coveredBy: code => new Set([code]) }
}
