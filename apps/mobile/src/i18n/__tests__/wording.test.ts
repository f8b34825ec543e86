import { translator } from '@adoption/shared/i18n/server'
import { expect, test } from 'vitest'
import { catalogue } from '../catalogue'

test("Korean has one word for a notice's end, in the app and in alerts", () => {
  const korean = JSON.stringify([
    catalogue('ko'),
    translator('ko')('alerts', { returnObjects: true }),
  ])
  expect(korean).toContain('공고 종료')
  expect(korean.match(/[^"]*마감[^"]*/g)).toBeNull()
})
