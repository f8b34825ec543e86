import { readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { objectionToText } from '..'

// Both sets are model-written and model-labelled. docs/feed.md has the figures that this prints.
// Fit no rule to the held-out set: move it into the other first, and write a new one.
describe.each([
  { file: 'tuning.tsv', abuse: 0.9, offers: 0.85 },
  { file: 'held-out.tsv', abuse: 0.6, offers: 0.5 },
])('$file', ({ file, abuse, offers }) => {
  const texts = readFileSync(new URL(file, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map(line => line.split('\t'))

  test.each([
    ['none', 0.95],
    ['abusive_words', abuse],
    ['sale_offer', offers],
  ])('texts with the objection %s are judged so, in a share of %s', (kind, share) => {
    const all = texts.filter(([label]) => label === kind).map(([, text]) => text)
    const wrong = all.filter(text => (objectionToText(text) ?? 'none') !== kind)
    console.log(`${all.length - wrong.length} of ${all.length}`, wrong)
    expect(1 - wrong.length / all.length).toBeGreaterThanOrEqual(share)
  })
})
