import type { Kind } from '@adoption/shared'
import { phrases } from './phrases'
import type { Random } from './random'

// A phrase picks one choice from each `{a|b}`, so a few dozen of them make thousands of notes.
const TEMPER = `{|매우 |아주 |무척 }{순함|온순함|얌전함|착함|순해요}, {사람을|사람|낯선 사람도} {잘 따름|좋아함|좋아해요},
  {|성격 |아주 }{활발함|발랄함|명랑함}, {겁이 많음|겁많음|소심함|낯가림 있음}, 경계심 {있음|심함|약간|없음},
  애교{ 많음|가 많아요|쟁이}, {입질 없음|입질없고 순함|공격성 없음}, {만지면|겁먹으면|밥 먹을 때} 입질 {있음|주의},
  호기심{ 많음|이 많고 장난을 좋아함}, {구석에 숨어 있음|눈치를 많이 봄|안으면 가만히 있음}`

const HEALTH = `{건강 양호|건강해 보임|외상 없음|식욕 좋음}, {눈곱|치석|귀지|콧물} {약간|있음|심함|없음},
  {등|배|목|귀|엉덩이}{에|쪽} {피부염|탈모|상처|딱지}{| 있음| 치료 중}, {마른 편|많이 야윔|탈수 증세|기력 저하|설사 중},
  {왼쪽|오른쪽} {앞다리|뒷다리} {절뚝거림|골절 의심|부상}, {왼쪽|오른쪽|양쪽} 눈 {혼탁|결막염|충혈},
  {심장사상충|파보|코로나} 검사 {음성|음성|예정}, {구충|목욕|1차 접종|진드기 제거} 완료`

const LOOKS = `{코|발바닥}{ 분홍| 검정| 갈색}, {이마|가슴|등|턱 밑|꼬리 끝|앞발}에 {흰 털|검은 점|갈색 무늬},
  {꼬리가|다리가|털이|속눈썹이} {짧음|긴 편}, {눈이 동그랗고 예쁨|귀가 큼|털에 윤기가 남|털이 엉켜 있음}`

const RESCUE = `{주민|경비원|택배 기사|등산객|학생|가게 주인} 신고로 {구조|입소},
  {며칠째|일주일째|새벽부터|비 오는 날} {도로변|공사장|논두렁|놀이터|창고 근처}에서 {배회|울고 있었음},
  {소방서|지구대|주민센터}에서 인계, {배수로|화단|차 밑|계단 아래|종이 상자 안}에서 발견`

const OWN: Record<Kind, string> = {
  dog: `{빨간|파란|분홍|검정|초록|노란|낡은 가죽} {목줄|목줄|하네스|목걸이}{ 착용| 하고 있음|}, {칩 없음|칩없음|인식표 없음|목줄 없음},
    {산책을|간식을|공놀이를} 좋아함, {앉아|손|기다려} 알아들음, {최근에|얼굴만|몸통만} 미용한 흔적, 다른 개와 잘 지냄,
    내장칩 {있음|있으나 연락 안 됨}`,
  cat: `{사람 손을 잘 탐|골골송을 잘 부름|꾹꾹이를 함}, 하악질 {함|심함|안 함}, 화장실을 잘 가림,
    {사료|습식|츄르} 잘 먹음, {귀 끝|코 옆}에 작은 점, 꼬리 끝이 꺾임`,
  other: '사람을 피하지 않음, 먹이를 잘 먹음, {상자|이동장|케이지}에 담긴 채 발견',
}

const INFANT =
  phrases(`{어미 없이 발견|어미가 돌아오지 않음}, {인공 수유 필요|젖병을 잘 빪|불린 사료 먹기 시작},
  {아직 눈을 못 뜸|이제 막 걸음마|유치 나는 중}`)

const topic = (chance: number, table: string) => ({ chance, choices: phrases(table) })
const FOR_PETS = [topic(0.55, TEMPER), topic(0.35, HEALTH), topic(0.2, LOOKS), topic(0.18, RESCUE)]
const TOPICS = {
  dog: [...FOR_PETS, topic(0.35, OWN.dog), topic(0.2, TEMPER)],
  cat: [...FOR_PETS, topic(0.3, OWN.cat)],
  other: [topic(0.8, OWN.other), topic(0.5, RESCUE)],
}
const JOINS = [', ', ', ', ', ', ',', '. ', '/', ' / ', ' ']

export interface Subject {
  kind: Kind
  /** Undefined for an animal of a year or more. */
  weeks?: number
  /** How many came in together. */
  count: number
}

function ageNote(weeks: number) {
  const age = weeks < 8 ? `${weeks}주` : `${Math.floor(weeks / 4)}개월`
  return `{생후 |약 |}${age}{ 추정|추정| 정도|령}`
}

/** A note in a shelter's shorthand, with the denials and run-on lists that real ones have. */
export function inventNote({ kind, weeks, count }: Subject, random: Random) {
  const isNursing = weeks !== undefined && weeks < 6
  const parts = TOPICS[kind]
    .filter(({ chance }) => random.chance(isNursing ? chance / 3 : chance))
    .map(({ choices }) => random.pickEarly(choices))
  if (isNursing && random.chance(0.6)) parts.unshift(random.pick(INFANT))
  if (weeks !== undefined && random.chance(0.35)) parts.unshift(ageNote(weeks))
  if (count > 1 && random.chance(0.2)) parts.push(`${count}마리 {함께|같이} {입소|들어옴}`)
  if (parts.length === 0) parts.push('{순함|특이사항 없음|양호}')
  return [...new Set(parts)]
    .join(random.pick(JOINS))
    .replace(/\{(.*?)\}/g, (_, choices: string) => random.pick(choices.split('|')))
}
