import type { Animal } from '@adoption/shared'
import type { Context } from '../../context'
import type { Photos } from '../photos'
import type { Regions } from '../regions'

export interface Catalogue {
  /** The known ones among these keys, however old. Never call it inside a transaction. */
  findMany: (noticeNos: string[]) => Promise<Map<string, Animal>>
}

export async function createCatalogue(
  _context: Context,
  _deps: { regions: Regions; photos: Photos }
): Promise<Catalogue> {
  return { findMany: async () => new Map() }
}
