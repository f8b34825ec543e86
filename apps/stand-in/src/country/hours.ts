import type { ShelterRow } from '../format/rows'
import type { Random, Weighted } from './random'

const CLOSED_DAYS: Weighted<string> = [
  [25, '토요일+일요일'],
  [24, '일요일'],
  [15, '일요일+공휴일'],
  [13, '0'],
  [9, '토요일+일요일+공휴일'],
  [6, '공휴일'],
  [4, '월요일'],
  [4, '연중무휴'],
]
const WEEKDAYS = ['09:00-18:00', '10:00-17:00', '09:30-18:30', '10:00-19:00', '00:00-24:00']
const WEEKENDS = ['10:00-15:00', '09:00-16:00', '09:00-15:30']
const FOR_ADOPTION = ['10:00-17:00', '14:00-16:00', '13:00-17:00', '11:00-16:30']

/** A shelter's hours in the provider's list, where most give only some of the four spans. */
export function inventHours(random: Random): ShelterRow {
  function span(field: string, chance: number, choices: string[]) {
    if (!random.chance(chance)) return {}
    const [from, to] = random.pickEarly(choices).split('-')
    return { [`${field}Stime`]: from, [`${field}Etime`]: to }
  }
  return {
    closeDay: random.weighted(CLOSED_DAYS),
    ...span('weekOpr', 1, WEEKDAYS),
    ...span('weekCell', 0.45, FOR_ADOPTION),
    ...span('weekendOpr', 0.6, WEEKENDS),
    ...span('weekendCell', 0.25, ['10:00-13:00', '13:00-15:00']),
  }
}
