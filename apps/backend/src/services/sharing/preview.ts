import {
  isCutShort,
  koreaDay,
  linkPaths,
  shareCodesSchema,
  type Animal,
  type Language,
} from '@adoption/shared'
import { animalTitle } from '@adoption/shared/i18n'
import { translator } from '@adoption/shared/i18n/server'
import type { Regions } from '../regions'
import { sharedAnimals, type AnimalSources } from './animals'
import { coverOf, firstPhotoOf } from './photos'
import { summaryOf } from './summary'

interface Link {
  /** The path, with the query. */
  url: string
  path: string
  query: unknown
}

/** What a link says of itself, in plain text. Its addresses are paths on this server. */
export interface Preview {
  language: Language
  url: string
  title: string
  text: string
  cover?: string
  /** For a link that opens Detail, whose top is drawn ahead of the app. */
  detail?: { photo?: string }
}

const ANIMAL_LINK = new RegExp(`^(?:${linkPaths.animal}|${linkPaths.animalByNumber})([^/]+)/?$`)

/** Undefined for a link that people do not share, or that leads nowhere. */
export async function previewOf(
  sources: AnimalSources & { regions: Regions },
  { url, path, query }: Link,
  language: Language
): Promise<Preview | undefined> {
  const t = translator(language)
  const today = koreaDay(sources.context.now())
  const titleOf = (animal: Animal) => animalTitle(animal, t, language, today)

  async function animalsOf(given: unknown) {
    const { data } = shareCodesSchema.safeParse(given)
    return data ? sharedAnimals(sources, data.a) : []
  }

  if (path === linkPaths.search) {
    return { language, url, title: t('sharing.search.title'), text: t('sharing.search.text') }
  }

  if (path === linkPaths.picks) {
    const animals = await animalsOf(query)
    if (animals.length === 0) return undefined
    const title = t('sharing.picks', { count: animals.length })
    const text = animals.map(titleOf).join(' · ')
    return { language, url, title, text, cover: animals.map(coverOf).find(Boolean) }
  }

  const code = ANIMAL_LINK.exec(path)?.[1]
  if (!code || isCutShort(code)) return undefined
  const [animal] = await animalsOf({ a: decodeURIComponent(code) })
  if (!animal) return undefined
  return {
    language,
    url: animal.sharePath,
    title: titleOf(animal),
    text: summaryOf(animal, sources.regions.lineage(animal.regionCode), language),
    cover: coverOf(animal),
    detail: { photo: firstPhotoOf(animal) },
  }
}
