import { closedDays, type Shelter } from '@adoption/shared'
import { tokenOf, fieldsOf, phoneOf, textOf } from './fields'

const CLOSED_DAY_WORDS = {
  mon: /월요일/,
  tue: /화요일/,
  wed: /수요일/,
  thu: /목요일/,
  fri: /금요일/,
  sat: /토요일|주말/,
  sun: /일요일|주말/,
  holidays: /공휴일/,
} satisfies Record<Shelter['closedOn'][number], RegExp>

const TIME = /^(?:[01]\d|2[0-3]):[0-5]\d$|^24:00$/

function hoursOf(from: unknown, to: unknown) {
  const [opens, closes] = [tokenOf(from).padStart(5, '0'), tokenOf(to).padStart(5, '0')]
  return TIME.test(opens) && TIME.test(closes) && opens < closes ? { opens, closes } : null
}

function degreesOf(value: unknown) {
  const degrees = Number(tokenOf(value))
  return degrees && Number.isFinite(degrees) ? degrees : null
}

export function parseShelter(value: unknown) {
  const row = fieldsOf(value)
  const id = tokenOf(row.careRegNo)
  if (!/^[\w-]{1,80}$/.test(id)) return undefined
  const closedOn = closedDays.filter(day => CLOSED_DAY_WORDS[day].test(textOf(row.closeDay)))
  const opensAtWeekends = !closedOn.includes('sat') || !closedOn.includes('sun')
  const listing = {
    name: textOf(row.careNm),
    address: textOf(row.careAddr),
    phone: phoneOf(row.careTel),
    lat: degreesOf(row.lat),
    lng: degreesOf(row.lng),
    weekdayHours: hoursOf(row.weekOprStime, row.weekOprEtime),
    weekendHours: opensAtWeekends ? hoursOf(row.weekendOprStime, row.weekendOprEtime) : null,
    weekdayAdoptionHours: hoursOf(row.weekCellStime, row.weekCellEtime),
    weekendAdoptionHours: opensAtWeekends
      ? hoursOf(row.weekendCellStime, row.weekendCellEtime)
      : null,
    closedOn,
  }
  return { id, listing }
}
