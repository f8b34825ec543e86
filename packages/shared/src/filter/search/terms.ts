import type { Term } from './reading'

/** The term that holds whenever one of these does. */
export function either(terms: Term[]) {
  const merged: Term = {}
  for (const key of new Set(terms.flatMap(term => Object.keys(term) as (keyof Term)[]))) {
    merged[key] = [...new Set(terms.flatMap(term => term[key] ?? []))]
  }
  return merged
}

export const literal = (word: string) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')

export const textTerm = (word: string): Term => ({ text: [literal(word)] })
