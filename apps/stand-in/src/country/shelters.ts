import { pad, type ShelterRow } from '../format/rows'
import { inventHours } from './hours'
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

const registerNumber = ({ code }: District, serial: number) =>
  `3${code.slice(0, 5)}2020${pad(serial, 5)}`

function invent(district: District, serial: number, type: string, random: Random): Shelter {
  const near = (degrees: number) => Number((degrees + random.between(-0.003, 0.003)).toFixed(6))
  // No Korean exchange starts with 0, so nobody's phone rings.
  const localNumber = `0${random.int(10, 99)}-${random.int(1000, 9999)}`
  const contact = {
    careRegNo: registerNumber(district, serial),
    careNm: `${placeName(district)} ${random.pick(NAMES)}${type}`,
    careTel: `${district.province.dialCode}-${localNumber}`,
    careAddr: `${fullName(district)} ${random.pick(ROADS)} ${random.int(3, 240)}`,
  }
  const listing = {
    ...contact,
    ...inventHours(random),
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

export const inventSharedShelter = (district: District, random: Random) =>
  invent(district, 3, '동물구조협회', random)

/** A district registers a shared shelter under its own number, and types the address its own way. */
export function registeredBy(district: District, shared: Shelter, random: Random): Shelter {
  const { careAddr, careNm } = shared.contact
  const contact = {
    ...shared.contact,
    careRegNo: registerNumber(district, 3),
    careAddr: careAddr + random.pick(['', '  ', ' (본관)', ` ${careNm}`]),
  }
  return { contact, listing: random.chance(0.7) ? { ...shared.listing, ...contact } : undefined }
}
