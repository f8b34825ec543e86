import {
  colours,
  kinds,
  neuterStates,
  otherOutcomes,
  sexes,
  statuses,
  tags,
  type Animal,
} from '@adoption/shared'
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'

/** What an animal was sorted by until a revision changed it. */
export interface FormerSortKey {
  until: number
  [column: string]: unknown
}

/** Rows are never deleted, and a row's key never changes. */
export const animals = pgTable(
  'animals',
  {
    noticeNo: text('notice_no').primaryKey(),
    providerId: text('provider_id').notNull().unique(),
    displayNoticeNo: text('display_notice_no').notNull(),
    kind: text('kind', { enum: kinds }).notNull(),
    breed: text('breed').notNull(),
    breedEn: text('breed_en'),
    breedKey: text('breed_key'),
    colour: text('colour').notNull(),
    colourEn: text('colour_en'),
    colours: text('colours', { enum: colours }).array().notNull().default([]),
    sex: text('sex', { enum: sexes }).notNull(),
    neutered: text('neutered', { enum: neuterStates }).notNull(),
    ageText: text('age_text').notNull(),
    birthYear: integer('birth_year'),
    under60Days: boolean('under_60_days').notNull(),
    ageMonths: integer('age_months'),
    weightText: text('weight_text').notNull(),
    weightKg: doublePrecision('weight_kg'),
    weightRange: jsonb('weight_range').$type<Animal['weightRange']>(),
    foundDate: date('found_date').notNull(),
    foundPlace: text('found_place').notNull(),
    noticeStart: date('notice_start'),
    noticeEnd: date('notice_end'),
    noticeChanges: jsonb('notice_changes').$type<Animal['noticeChanges']>().notNull().default([]),
    status: text('status', { enum: statuses }).notNull(),
    otherOutcome: text('other_outcome', { enum: otherOutcomes }),
    statusChanges: jsonb('status_changes').$type<Animal['statusChanges']>().notNull(),
    specialMarks: text('special_marks').notNull(),
    tags: text('tags', { enum: tags }).array().notNull().default([]),
    /** Whether the record has a microchip number. The number itself is never stored. */
    hasMicrochip: boolean('has_microchip').notNull().default(false),
    vaccinations: text('vaccinations').array().notNull(),
    healthChecks: text('health_checks').array().notNull(),
    temperament: text('temperament').notNull(),
    healthNotes: text('health_notes').notNull(),
    adoptionSteps: jsonb('adoption_steps').$type<Animal['adoptionSteps']>(),
    /** The provider's addresses of the photos, in order. They never leave the server. */
    photoSources: text('photo_sources').array().notNull(),
    /** By position: the sources that each one replaced, latest first. */
    formerPhotos: jsonb('former_photos').$type<string[][]>().notNull().default([]),
    shelterId: text('shelter_id').notNull(),
    placeId: text('place_id').notNull().default(''),
    shelterName: text('shelter_name').notNull(),
    shelterAddress: text('shelter_address').notNull(),
    shelterPhone: text('shelter_phone'),
    regionCode: text('region_code'),
    /** A digest of the content, since the provider's own update time misses some changes. */
    fingerprint: text('fingerprint').notNull(),
    /** The catalogue's revisions that first and last wrote this row. */
    firstRevision: integer('first_revision').notNull(),
    revision: integer('revision').notNull(),
    formerSortKeys: jsonb('former_sort_keys').$type<FormerSortKey[]>().notNull(),
    firstSeenAt: timestamp('first_seen_at', { withTimezone: true }),
    missingSince: timestamp('missing_since', { withTimezone: true }),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  },
  table => [
    index('animals_by_revision').on(table.revision),
    index('animals_by_shelter').on(table.shelterId, table.foundDate),
    index('animals_by_place').on(table.placeId, table.foundDate),
  ]
)

export type AnimalRow = typeof animals.$inferSelect
