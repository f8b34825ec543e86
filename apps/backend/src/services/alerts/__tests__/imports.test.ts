import { addDays, koreaDay } from '@adoption/shared'
import { expect, onTestFinished, test } from 'vitest'
import { newMember, numbersOf, regionCode, subscriber } from '../../../__tests__/support/alerts'
import { startTestServer } from '../../../__tests__/support/server'

test('neither the first import nor a re-import raises an alert', async () => {
  const server = await startTestServer({ synced: false })
  onTestFinished(server.close)
  const { standIn } = server
  await server.stop()
  // An import that fails brings the regions, so that a member can subscribe before any animal.
  standIn.setFault({ kind: 'unknownKey', target: 'animals' })
  await server.restart()
  await expect(server.sync()).rejects.toThrow()
  const member = await subscriber(server, '서울특별시')

  const { noticeNo } = standIn.insertAnimal()
  standIn.setFault(null)
  await server.sync()
  standIn.updateAnimal(noticeNo, { specialMark: '다시 올린 기록' })
  standIn.insertAnimal({ foundDate: addDays(koreaDay(new Date()), -100) })
  await server.sync()
  expect(await member.inbox()).toEqual([])

  const arrived = standIn.insertAnimal()
  await server.sync()
  expect(numbersOf(await member.inbox())).toEqual([arrived.noticeNo])
})

test('an alert for a region that has since merged covers its successor', async () => {
  const server = await startTestServer({ standIn: { regions: '2025' } })
  onTestFinished(server.close)
  const member = await newMember(server)
  await member.subscribe(await regionCode(server, '광주광역시', '광산구'), 'all')

  server.standIn.useRegions('2026')
  const { noticeNo } = server.standIn.insertAnimal({ region: '전남광주통합특별시 광산구' })
  server.standIn.insertAnimal({ region: '전남광주통합특별시 목포시' })
  await server.sync()
  expect(numbersOf(await member.inbox())).toEqual([noticeNo])
})
