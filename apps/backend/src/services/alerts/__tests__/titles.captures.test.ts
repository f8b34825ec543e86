import { koreaDay } from '@adoption/shared'
import { animalTitle } from '@adoption/shared/i18n'
import { translator } from '@adoption/shared/i18n/server'
import { expect, onTestFinished, test } from 'vitest'
import { walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

test("real animals' titles are varied in both languages", async () => {
  const captured = new Date('2025-05-26T09:00:00Z')
  const standIn = { captures: process.env.CAPTURES_DIR }
  const server = await startTestServer({ standIn, now: () => captured })
  onTestFinished(server.close)
  const animals = await walkAnimals(server, {})

  for (const language of ['en', 'ko']) {
    const counts = new Map()
    for (const animal of animals) {
      const title = animalTitle(animal, translator(language), language, koreaDay(captured))
      counts.set(title, (counts.get(title) ?? 0) + 1)
    }
    const [first, second, third] = [...counts.values()].sort((a, b) => b - a)
    expect(counts.size / animals.length).toBeGreaterThan(0.4)
    expect((first + second + third) / animals.length).toBeLessThan(0.08)
  }
})
