import { findBreed, runTogether } from '@adoption/shared/vocabulary'
import { remembered } from './remembered'

/** What shelters put where they name no breed. */
const VAGUE = [
  [/^(기타)?(믹스|잡종|혼종)$/, 'Mixed breed'],
  [/^기타(축종)?$/, 'Other'],
  [/^고양이$/, 'Cat'],
] as const

const read = remembered(text => {
  const en = findBreed(text)?.en ?? VAGUE.find(([words]) => words.test(runTogether(text)))?.[1]
  return { en: en && /인듯|추정/.test(text) ? `${en} (probably)` : en }
})

export const breedInEnglish = (breed: string) => read(breed).en ?? null
