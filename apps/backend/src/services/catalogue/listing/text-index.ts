import { keepInAny, Rows } from './rows'

const BUCKETS = 509
/** A letter falls in two buckets, so that a word of one letter is sifted well too. */
const OTHER_PRIME = 503

/** Where each letter of a text falls, and each pair of letters. */
function forEachBucket(text: string, visit: (bucket: number) => void) {
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at)
    visit(letter % BUCKETS)
    visit(letter % OTHER_PRIME)
    if (at > 0) visit((31 * text.charCodeAt(at - 1) + letter) % BUCKETS)
  }
}

/** What any match must contain. A reading's patterns hold only literals and classes of letters. */
const literalsOf = (pattern: string) => pattern.split(/\\.|\[.*?\]/)
/** Those of its classes that name a few letters, and no range. */
const choicesOf = (pattern: string) => pattern.match(/(?<=(?<!\\)\[)\p{L}+(?=\])/gu) ?? []

/** Each row's own text, with a sieve that spares a search from reading most of them. */
export function createTextIndex() {
  const texts: string[] = []
  const buckets = Array.from({ length: BUCKETS }, () => new Rows())
  const at = (row: number) => texts[row] ?? ''

  function keepLikely(rows: Rows, literal: string) {
    forEachBucket(literal, bucket => rows.intersection(buckets[bucket] as Rows))
    return rows
  }

  return {
    at,
    set(row: number, text: string) {
      if (text === at(row)) return
      forEachBucket(at(row), bucket => buckets[bucket]?.remove(row))
      forEachBucket(text, bucket => buckets[bucket]?.add(row))
      texts[row] = text
    },
    /** Those of the rows that the pattern may match. */
    sift(rows: Rows, pattern: string) {
      const likely = literalsOf(pattern).reduce(keepLikely, rows.clone())
      for (const letters of choicesOf(pattern)) {
        keepInAny(
          likely,
          Array.from(letters, it => keepLikely(likely.clone(), it))
        )
      }
      return likely
    },
  }
}
