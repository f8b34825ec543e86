import { pad, type ShelterRow } from '../format/rows'
import type { Random, Weighted } from './random'
import { fullName, type District } from './regions'

export interface Shelter {
  /** What an animal's record says of it. */
  contact: { careRegNo: string; careNm: string; careTel?: string; careAddr: string }
  /** Its row in the shelter service, which misses some. */
  listing?: ShelterRow
}

const NAMES = '햇살 늘봄 다온 새봄 온누리 푸른숲 한울 보듬 도담 별빛 솔마루 아람'.split(' ')
const ROADS = '느티나무길 솔바람로 은행나무길 들꽃로 버들로 달맞이길 새터로 물레방아길'.split(' ')

const HOURS: ShelterRow[] = [
  { weekOprStime: '09:00', weekOprEtime: '18:00', closeDay: '토요일+일요일' },
  { weekOprStime: '10:00', weekOprEtime: '17:00', closeDay: '공휴일' },
  { weekOprStime: '00:00', weekOprEtime: '24:00', closeDay: '0' },
  {
    weekOprStime: '09:30',
    weekOprEtime: '18:30',
    weekendOprStime: '10:00',
    weekendOprEtime: '15:00',
    closeDay: '일요일',
  },
]

type Flaw = (shelter: Shelter) => Shelter

const listedWith =
  (fields: ShelterRow): Flaw =>
  ({ contact, listing }) => ({ contact, listing: { ...listing, ...fields } })

const masked = listedWith({ careTel: '***********' })

const FLAWS: Weighted<Flaw> = [
  [24, masked],
  [40, ({ contact }) => ({ contact })],
  [10, listedWith({ lat: 0, lng: 0 })],
  [6, listedWith({ lat: undefined, lng: undefined })],
  // A geocoder's fallback: the middle of Seoul, wherever the address is.
  [6, listedWith({ lat: 37.566535, lng: 126.977969 })],
  [8, ({ contact, listing }) => masked({ contact: { ...contact, careTel: undefined }, listing })],
]

function invent(district: District, serial: number, type: string, random: Random): Shelter {
  const near = (degrees: number) => Number((degrees + random.between(-0.003, 0.003)).toFixed(6))
  // No Korean exchange starts with 0, so nobody's phone rings.
  const localNumber = `0${random.int(10, 99)}-${random.int(1000, 9999)}`
  const contact = {
    careRegNo: `3${district.code.slice(0, 5)}2020${pad(serial, 5)}`,
    careNm: `${placeName(district)} ${random.pick(NAMES)}${type}`,
    careTel: `${district.province.dialCode}-${localNumber}`,
    careAddr: `${fullName(district)} ${random.pick(ROADS)} ${random.int(3, 240)}`,
  }
  const listing = {
    ...contact,
    ...random.pick(HOURS),
    orgNm: fullName(district),
    saveTrgtAnimal: '개+고양이+기타',
    lat: near(district.lat),
    lng: near(district.lng),
  }
  return { contact, listing }
}

/** 강남 for 강남구, but 중구 stays whole. */
export function placeName({ name, province }: District) {
  if (name === province.name) return province.shortName
  return name.length > 2 ? name.slice(0, -1) : name
}

/** Every district has a faultless main shelter. Some also use a clinic with a flawed listing. */
export function inventShelters(district: District, random: Random) {
  const main = invent(district, 1, '동물보호센터', random)
  if (!random.chance(0.45)) return { main }
  return { main, clinic: random.weighted(FLAWS)(invent(district, 2, '동물병원', random)) }
}
