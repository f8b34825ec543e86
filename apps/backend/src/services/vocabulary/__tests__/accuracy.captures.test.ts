import { tags } from '@adoption/shared'
import { breedOf } from '@adoption/shared/vocabulary'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { readColours, readTags } from '..'
import { parseAnimal } from '../../../provider/animal-record'

const folder = process.env.CAPTURES_DIR
const records = new Map(
  readdirSync(folder)
    .filter(name => name.startsWith('animals-'))
    .sort()
    .map(name => JSON.parse(readFileSync(join(folder, name), 'utf8')))
    .flatMap(capture => capture.response?.body.items.item ?? capture)
    .map(row => [row.desertionNo, parseAnimal(row)])
)

/** Model-labelled. docs/search.md has the method, and the figures that this test prints. */
const labelled = readFileSync(new URL('tag-labels.csv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(line => {
    const [id, labels] = line.split(',')
    const { specialMarks, temperament, healthNotes } = records.get(id)
    return { labels: labels.split(' '), read: readTags(specialMarks, temperament, healthNotes) }
  })

test('tags reach 95% precision and 90% recall on the labelled notes', () => {
  const counts = tags.map(tag => ({
    tag,
    labelled: labelled.filter(({ labels }) => labels.includes(tag)).length,
    read: labelled.filter(({ read }) => read.includes(tag)).length,
    right: labelled.filter(({ labels, read }) => labels.includes(tag) && read.includes(tag)).length,
  }))
  console.table(counts)
  const total = column => counts.reduce((sum, row) => sum + row[column], 0)
  expect(total('right') / total('read')).toBeGreaterThanOrEqual(0.95)
  expect(total('right') / total('labelled')).toBeGreaterThanOrEqual(0.9)
})

test('every animal has a named breed, and every dog and cat a swatch', () => {
  const all = [...records.values()]
  const unnamed = all.filter(({ kind, breed }) => breedOf(kind, breed).key.startsWith('other-'))
  const plain = all.filter(({ kind, colour }) => readColours(colour, kind).length === 0)
  expect(unnamed.map(({ breed }) => breed)).toEqual([])
  expect(plain.map(({ kind }) => kind)).toEqual(['other', 'other'])
})
