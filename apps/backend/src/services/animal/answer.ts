import type { Animal, PhotoSet } from '@adoption/shared'
import type { AnimalRow } from '../../db/schema/animals'
import type { Shelters } from '../shelter'
import { sharePathOf } from './share-path'

/** An animal as the API gives it. Fields are named one by one, so that a new column stays private. */
export const animalOf = (row: AnimalRow, photoSet: PhotoSet, shelters: Shelters): Animal => ({
  noticeNo: row.noticeNo,
  displayNoticeNo: row.displayNoticeNo,
  kind: row.kind,
  breed: row.breed,
  breedEn: row.breedEn,
  breedKey: row.breedKey,
  colour: row.colour,
  colourEn: row.colourEn,
  colours: row.colours,
  sex: row.sex,
  neutered: row.neutered,
  ageText: row.ageText,
  birthYear: row.birthYear,
  under60Days: row.under60Days,
  ageMonths: row.ageMonths,
  weightText: row.weightText,
  weightKg: row.weightKg,
  weightRange: row.weightRange,
  foundDate: row.foundDate,
  foundPlace: row.foundPlace,
  foundWithCount: 0,
  noticeStart: row.noticeStart,
  noticeEnd: row.noticeEnd,
  noticeChanges: row.noticeChanges,
  status: row.status,
  otherOutcome: row.otherOutcome,
  statusChanges: row.statusChanges,
  specialMarks: row.specialMarks,
  tags: row.tags,
  vaccinations: row.vaccinations,
  healthChecks: row.healthChecks,
  temperament: row.temperament,
  healthNotes: row.healthNotes,
  adoptionSteps: row.adoptionSteps,
  ...photoSet,
  shelterId: row.shelterId,
  shelter: shelters.describe(row.shelterId, row),
  regionCode: row.regionCode,
  sharePath: sharePathOf(row),
  firstSeenAt: row.firstSeenAt?.toISOString() ?? null,
  missingSince: row.missingSince?.toISOString() ?? null,
  updatedAt: new Date(
    Math.max(+row.updatedAt, shelters.updatedAt(row.shelterId, row))
  ).toISOString(),
  digest: '',
})
