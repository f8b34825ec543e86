import { expect, test } from 'vitest'
import { createTally } from '../tally'

const records = (from, to) =>
  Array.from({ length: to - from }, (_, index) => ({ providerId: String(from + index) }))
const odd = count => Array(count).fill({ malformed: 'No known status' })

function judge(pages, claimed) {
  const tally = createTally()
  for (const page of [...pages, []]) tally.add(page, claimed)
  tally.finish()
}

test.each([
  ['a count that overstates as usual', [records(0, 1000), records(1000, 1400)], 1480],
  ['one odd record of two', [[...records(0, 1), ...odd(1)]], 2],
  ['an arrival that shifts the pages', [records(0, 1000), records(999, 1000)], 1001],
  ['smaller pages than were asked for', [records(0, 500), records(500, 1000)], 1000],
  ['nothing to tell', [], 0],
])('%s passes', (_, pages, claimed) => {
  expect(() => judge(pages, claimed)).not.toThrow()
})

test.each([
  ['stopped after 0 of about 4000', [], 4000],
  ['stopped after 900 of about 4000', [records(0, 900)], 4000],
  ['stopped after 50 of about 100', [records(0, 50), records(0, 50).reverse()], 100],
  ['cut a page short at 800', [records(0, 800), records(1000, 2000)], 1800],
  ['repeated 1000', [records(0, 1000), records(0, 1000).reverse()], 0],
  ['cannot be read. No known status', [[...records(0, 930), ...odd(70)]], 1000],
])('fails with "%s"', (cause, pages, claimed) => {
  expect(() => judge(pages, claimed)).toThrow(cause)
})
