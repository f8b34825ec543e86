import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  confirmedEntries,
  hasGap,
  NOTHING_CONFIRMED,
  withSnapshot,
  withUpdate,
} from '../core/confirmed'

const ANIMALS = ['a', 'b', 'c']

/** The server's list at each revision, where each write toggles one animal. */
function historyOf(toggles) {
  const lists = [{}]
  for (const noticeNo of toggles) {
    const { [noticeNo]: listed, ...others } = lists.at(-1)
    lists.push(listed ? others : { ...others, [noticeNo]: `revision ${lists.length}` })
  }
  return lists
}

const itemsOf = (list, noticeNos) =>
  noticeNos.filter(key => list[key]).map(noticeNo => ({ noticeNo, addedAt: list[noticeNo] }))

test('each animal shows the newest word on it, however messages are lost, repeated or shuffled', () => {
  const toggles = fc.array(fc.constantFrom(...ANIMALS), { minLength: 1, maxLength: 8 })
  const messages = fc.array(fc.record({ at: fc.nat(), isSnapshot: fc.boolean() }))
  fc.assert(
    fc.property(toggles, messages, (toggles, messages) => {
      const lists = historyOf(toggles)
      const newest = { a: 0, b: 0, c: 0 }
      let confirmed = NOTHING_CONFIRMED
      for (const { at, isSnapshot } of messages) {
        const revision = 1 + (at % toggles.length)
        const told = isSnapshot ? ANIMALS : [toggles[revision - 1]]
        const items = itemsOf(lists[revision], told)
        const absent = told.filter(key => !lists[revision][key])
        confirmed = isSnapshot
          ? withSnapshot(confirmed, { revision, items }, 0)
          : withUpdate(confirmed, { revision, present: items, absent })
        for (const key of told) newest[key] = Math.max(newest[key], revision)

        const shown = new Set(confirmedEntries(confirmed))
        expect(shown).toEqual(new Set(ANIMALS.flatMap(key => itemsOf(lists[newest[key]], [key]))))
        if (!hasGap(confirmed)) {
          expect(shown).toEqual(new Set(itemsOf(lists[confirmed.revision], ANIMALS)))
        }
      }
    }),
    { seed: 1, numRuns: 500 }
  )
})
