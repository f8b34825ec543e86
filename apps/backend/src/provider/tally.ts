import type { ParsedAnimal } from './animal-record'
import { ProviderError } from './provider-error'

/** An arrival shifts the pages by one, so that a record comes twice. */
const MOST_REPEATS = 100
/** The provider's count overstates by a few percent. */
const mostUnseenOf = (total: number) => Math.max(10, total * 0.1)
const mostUnusableOf = (total: number) => Math.max(5, total * 0.05)

/** Throws once the pages of one search cannot be its whole answer, though each was a success. */
export function createTally() {
  const usable = new Set<string>()
  const flaws: string[] = []
  let [repeats, claimed, lastPageSize] = [0, 0, Infinity]

  return {
    add(page: ParsedAnimal[], claimedTotal: number) {
      for (const record of page) {
        if ('malformed' in record) flaws.push(record.malformed)
        else if (usable.has(record.providerId)) repeats++
        else usable.add(record.providerId)
      }
      if (repeats > MOST_REPEATS) {
        throw new ProviderError(`The provider repeated ${repeats} animals from earlier pages`)
      }
      if (page.length - lastPageSize > mostUnseenOf(page.length)) {
        throw new ProviderError(`The provider cut a page short at ${lastPageSize} animals`)
      }
      lastPageSize = page.length
      claimed = Math.max(claimed, claimedTotal)
    },

    finish() {
      const total = usable.size + flaws.length
      if (flaws.length > mostUnusableOf(total)) {
        // Sorted, the middle one has the cause that most of them share.
        const example = flaws.sort()[Math.floor(flaws.length / 2)]
        throw new ProviderError(
          `${flaws.length} of the provider's ${total} records cannot be read. ${example}`
        )
      }
      if (claimed - usable.size > mostUnseenOf(claimed)) {
        throw new ProviderError(
          `The provider stopped after ${usable.size} of about ${claimed} animals`
        )
      }
    },
  }
}
