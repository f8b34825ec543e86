import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { objectionToText } from '..'

const folder = process.env.CAPTURES_DIR

test('nothing that shelters wrote in Korean about their animals is refused', () => {
  const texts = new Set()
  for (const name of readdirSync(folder).filter(each => each.startsWith('animals-'))) {
    JSON.parse(readFileSync(join(folder, name), 'utf8'), (_key, value) => {
      if (typeof value === 'string' && /[가-힣]/.test(value)) texts.add(value)
    })
  }
  console.log(`${texts.size} different texts`)
  expect(texts.size).toBeGreaterThan(1000)
  expect([...texts].filter(objectionToText)).toEqual([])
})
