type Bounds = readonly [south: number, north: number, west: number, east: number]

interface ProvinceFacts {
  nameEn: string
  /** Old and short names, and those that it shares with a province it merged with. */
  otherNames: string[]
  /** Generous, and with its islands. */
  bounds: Bounds
}

export const KOREA_BOUNDS: Bounds = [33, 38.7, 124.5, 132]
const MERGED = '전남광주통합특별시'

const facts = (nameEn: string, otherNames: string, ...bounds: Bounds): ProvinceFacts => ({
  nameEn,
  otherNames: otherNames.split(' '),
  bounds,
})

export const PROVINCES = new Map([
  ['서울특별시', facts('Seoul', '서울 서울시', 37.4, 37.75, 126.7, 127.25)],
  ['부산광역시', facts('Busan', '부산 부산시', 34.85, 35.45, 128.7, 129.35)],
  ['대구광역시', facts('Daegu', '대구 대구시', 35.55, 36.4, 128.3, 128.95)],
  ['인천광역시', facts('Incheon', '인천 인천시', 36.9, 38.05, 124.5, 126.85)],
  ['광주광역시', facts('Gwangju', `광주 ${MERGED}`, 35, 35.3, 126.6, 127.1)],
  ['대전광역시', facts('Daejeon', '대전 대전시', 36.15, 36.55, 127.2, 127.6)],
  ['울산광역시', facts('Ulsan', '울산 울산시', 35.3, 35.8, 128.9, 129.5)],
  ['세종특별자치시', facts('Sejong', '세종 세종시', 36.35, 36.8, 127.1, 127.45)],
  ['경기도', facts('Gyeonggi-do', '경기', 36.85, 38.35, 126.3, 127.9)],
  ['강원특별자치도', facts('Gangwon', '강원 강원도', 37, 38.7, 127.05, 129.4)],
  ['충청북도', facts('Chungcheongbuk-do', '충북', 35.95, 37.3, 127.2, 128.7)],
  ['충청남도', facts('Chungcheongnam-do', '충남', 35.95, 37.1, 125.5, 127.7)],
  ['전북특별자치도', facts('Jeonbuk', '전북 전라북도', 35.25, 36.2, 125.9, 127.95)],
  ['전라남도', facts('Jeollanam-do', `전남 ${MERGED}`, 33.85, 35.55, 125, 127.95)],
  ['경상북도', facts('Gyeongsangbuk-do', '경북', 35.5, 37.6, 127.75, 132)],
  ['경상남도', facts('Gyeongsangnam-do', '경남', 34.45, 35.95, 127.5, 129.3)],
  ['제주특별자치도', facts('Jeju', '제주 제주도', 33, 34.05, 126.1, 127)],
  [MERGED, facts('Jeonnam-Gwangju', '광주광역시 전라남도 광주 전남', 33.85, 35.55, 125, 127.95)],
])

/** Everything that people call a province. */
export function namesOfProvince(name: string) {
  const province = PROVINCES.get(name)
  return province ? [name, province.nameEn, ...province.otherNames] : []
}
