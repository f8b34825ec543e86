import type { AnimalRow } from '../../db/schema/animals'

/** A shelter may upload a dead file more than once before one works. */
const FORMERS_KEPT = 4

/** Names each photo that is in one list alone by where it stands among those that are in both. */
function gapsOf(sources: string[], others: string[]) {
  const gaps = new Map<string, number>()
  let [shared, since] = [0, 0]
  for (const [index, source] of sources.entries()) {
    if (others.includes(source)) [shared, since] = [shared + 1, 0]
    else gaps.set(`${shared}+${since++}`, index)
  }
  return gaps
}

/**
 * For each of an animal's new photos, those that it replaced. A photo that leaves is replaced if a new
 * one comes in its place, and is otherwise removed.
 */
export function formerPhotosAfter(
  { photoSources: before, formerPhotos }: Pick<AnimalRow, 'photoSources' | 'formerPhotos'>,
  after: string[]
) {
  const formers = after.map(source => formerPhotos[before.indexOf(source)] ?? [])
  const left = gapsOf(before, after)
  for (const [gap, index] of gapsOf(after, before)) {
    const from = left.get(gap) ?? -1
    const replaced = before[from]
    if (replaced) formers[index] = [replaced, ...(formerPhotos[from] ?? [])].slice(0, FORMERS_KEPT)
  }
  return formers.flat().length > 0 ? formers : []
}
