import { CLAIM_DAYS } from '@adoption/shared'
import { isInfant, type Find } from './finds'
import type { Random } from './random'

/** A notice's first and last day, counted from an intake that was so many days ago. */
export function inventNotice(find: Find, daysAgo: number, random: Random) {
  if (random.chance(isInfant(find) ? 0.17 : 0.005)) {
    const day = random.chance(0.75) ? -1 : 0
    return { start: day, end: day }
  }
  const start = random.chance(0.15) ? Math.min(daysAgo, random.int(1, 5)) : 0
  if (random.chance(0.55)) return { start, end: start + CLAIM_DAYS }
  return { start, end: start + (random.chance(0.6) ? random.int(11, 12) : random.int(7, 18)) }
}
