import type { Kind, Standing } from '@adoption/shared'
import { tokenOf, dayOf, fieldsOf, linesOf, noteOf, phoneOf, textOf } from './fields'
import { parseAge } from './measures'

type Fields = Record<string, unknown>

const LONGEST_ID = 80
const PHOTO_FIELDS = Array.from({ length: 8 }, (_, slot) => `popfile${slot + 1}`)

const STANDINGS = new Map<string, Standing>([
  ['보호중', { status: 'protecting', otherOutcome: null }],
  ['공고중', { status: 'protecting', otherOutcome: null }],
  ['종료(입양)', { status: 'adopted', otherOutcome: null }],
  ['종료(반환)', { status: 'returned', otherOutcome: null }],
  ['종료(자연사)', { status: 'deceased', otherOutcome: null }],
  ['종료(안락사)', { status: 'euthanised', otherOutcome: null }],
  ['종료(기증)', { status: 'other', otherOutcome: 'transferred' }],
  ['종료(방사)', { status: 'other', otherOutcome: 'released' }],
])

function standingOf(value: unknown): Standing | undefined {
  const state = tokenOf(value)
  const ended = state.startsWith('종료')
  return STANDINGS.get(state) ?? (ended ? { status: 'other', otherOutcome: null } : undefined)
}

function kindAndBreedOf(row: Fields): { kind: Kind; breed: string } {
  const [, label, name] = /^(?:\[(.*?)\])? ?(.*)$/.exec(textOf(row.kindFullNm)) ?? []
  // For a rabbit or a parrot, `kindNm` says only "other species".
  const breed = name || textOf(row.kindNm)
  const group = tokenOf(row.upKindCd) || label
  if (group === '417000' || group === '개') return { kind: 'dog', breed }
  if (group === '422400' || group === '고양이') return { kind: 'cat', breed }
  return { kind: 'other', breed }
}

function idOf(text: string) {
  return text.length <= LONGEST_ID && /\d/.test(text) ? text : ''
}

function oneOf<Choice extends string>(value: unknown, choices: Choice[]) {
  const code = tokenOf(value).toUpperCase()
  return choices.find(choice => choice === code) ?? ('U' as const)
}

const listOf = (value: unknown) => textOf(value).split(',').map(noteOf).filter(Boolean)

function photosOf(row: Fields) {
  const addresses = PHOTO_FIELDS.map(field => textOf(row[field]))
    .filter(address => /^https?:\/\//.test(address))
    // The photo host is given as http, and serves the same files over https.
    .map(address => address.replace(/^http:(?=\/\/openapi\.animal\.go\.kr\/)/, 'https:'))
  return [...new Set(addresses)]
}

function adoptionStepsOf(row: Fields) {
  const [text, conditions] = [linesOf(row.adptnTxt), linesOf(row.adptnConditionLimitTxt)]
  if (!text && !conditions) return null
  const [from, to] = [dayOf(row.adptnSDate), dayOf(row.adptnEDate)]
  return { title: noteOf(row.adptnTitle), text, conditions, from, to }
}

function recordOf(row: Fields, providerId: string, foundDate: string, standing: Standing) {
  const { kind, breed } = kindAndBreedOf(row)
  const ageText = textOf(row.age)
  const { birthYear, under60Days } = parseAge(ageText, foundDate)
  return {
    providerId,
    displayNoticeNo: idOf(textOf(row.noticeNo)) || providerId,
    kind,
    breed,
    colour: noteOf(textOf(row.colorCd).replace(/^기타 ?\((.*)\)$/, '$1')),
    sex: oneOf(row.sexCd, ['M', 'F']),
    neutered: oneOf(row.neuterYn, ['Y', 'N']),
    ageText,
    birthYear,
    under60Days,
    weightText: textOf(row.weight),
    foundDate,
    foundPlace: noteOf(row.happenPlace),
    noticeStart: dayOf(row.noticeSdt),
    noticeEnd: dayOf(row.noticeEdt),
    status: standing.status,
    otherOutcome: standing.otherOutcome,
    specialMarks: noteOf(row.specialMark),
    hasMicrochip: /[1-9]/.test(tokenOf(row.rfidCd)),
    vaccinations: listOf(row.vaccinationChk),
    healthChecks: listOf(row.healthChk),
    temperament: noteOf(row.sfeSoci),
    healthNotes: noteOf(row.sfeHealth),
    adoptionSteps: adoptionStepsOf(row),
    photoSources: photosOf(row),
    shelterId: idOf(tokenOf(row.careRegNo)),
    shelterName: textOf(row.careNm),
    shelterAddress: textOf(row.careAddr),
    shelterPhone: phoneOf(row.careTel),
    /** The local government in charge, such as `경기도 양주시`. */
    authority: textOf(row.orgNm),
    editedOn: dayOf(textOf(row.updTm).split(/[ T]/)[0]),
  }
}

export type AnimalRecord = ReturnType<typeof recordOf>

export type ParsedAnimal = AnimalRecord | { malformed: string; providerId?: string }

/** Never throws. It leaves behind the keeper's name, the microchip number and the cause of death. */
export function parseAnimal(value: unknown): ParsedAnimal {
  const row = fieldsOf(value)
  const providerId = idOf(tokenOf(row.desertionNo))
  if (!providerId) return { malformed: 'A record has no usable id' }
  const foundDate = dayOf(row.happenDt) ?? dayOf(row.noticeSdt)
  if (!foundDate) return { malformed: `Record ${providerId} has no usable date`, providerId }
  const standing = standingOf(row.processState)
  if (standing) return recordOf(row, providerId, foundDate, standing)
  const state = textOf(textOf(row.processState).slice(0, LONGEST_ID))
  return { malformed: `Record ${providerId} has no known status ("${state}")`, providerId }
}
