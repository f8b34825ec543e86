import { findShared } from '../animal/share-path'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'

export interface AnimalSources {
  context: Context
  catalogue: Catalogue
}

/** The known animals among a link's codes, each once. A notice number serves as a code too. */
export async function sharedAnimals({ context, catalogue }: AnimalSources, codes: string[]) {
  const byCode = await findShared(context.db, codes)
  const noticeNos = [...new Set(codes.map(code => byCode.get(code) ?? code))]
  const found = await catalogue.findMany(noticeNos)
  return noticeNos.flatMap(noticeNo => found.get(noticeNo) ?? [])
}
