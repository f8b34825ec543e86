import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished, vi } from 'vitest'
import { standInCommand } from '../control/command'
import { start } from './support'

async function run(url, ...words) {
  const output = vi.spyOn(process.stdout, 'write').mockReturnValue(true)
  onTestFinished(() => output.mockRestore())
  const command = standInCommand()
  for (const each of command.commands) each.exitOverride().configureOutput({ writeErr: vi.fn() })
  await command.parseAsync([...words, '--url', url], { from: 'user' })
  return output.mock.lastCall[0]
}

it('inserts an animal, changes its status and sets a fault, announcing each change', async () => {
  const onChange = vi.fn()
  const { url, animals, call } = await start({ onChange })
  const region = '부산광역시 중구'
  const said = await run(url, 'insert', '--kind', 'cat', '--region', region.normalize('NFD'))
  const [cat] = animals()
  expect(cat).toMatchObject({ upKindNm: '고양이', orgNm: region })
  expect(said).toContain(cat.noticeNo)

  await run(url, 'status', cat.noticeNo, 'adopted')
  expect(animals()[0].processState).toBe('종료(입양)')
  await run(url, 'fault', 'serverError')
  expect((await call('animals')).status).toBe(500)
  await run(url, 'fault', 'none')
  expect((await call('animals')).status).toBe(200)
  expect(onChange).toHaveBeenCalledTimes(4)
})

it("moves a notice's end, replaces photos, and withdraws a record and brings it back", async () => {
  const { url, animals, insertAnimal, rows } = await start()
  const { noticeNo, popfile1, popfile2 } = insertAnimal()
  const statusOf = async photo => (await fetch(photo)).status
  await run(url, 'notice-end', noticeNo, '2026-11-20')
  await run(url, 'photos', noticeNo, '--keep', '1')
  expect(animals()[0]).toMatchObject({ noticeEdt: '20261120', popfile2 })
  expect([await statusOf(popfile1), await statusOf(animals()[0].popfile1)]).toEqual([404, 200])
  await run(url, 'photos', noticeNo, '--count', '1', '--dead')
  expect([await statusOf(animals()[0].popfile1), animals()[0].popfile2]).toEqual([404, undefined])

  const before = await rows('animals')
  await run(url, 'withdraw', noticeNo)
  expect(await rows('animals')).toEqual([])
  await run(url, 'restore', noticeNo)
  expect(await rows('animals')).toEqual(before)
})

it('keeps its changes over a restart, given a journal', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const options = { animals: 5, journal: join(folder, 'journal') }
  const first = await start(options)
  await run(first.url, 'insert')
  for (const at of [0, 3]) await run(first.url, 'status', first.animals()[at].noticeNo, 'adopted')
  await run(first.url, 'withdraw', first.animals()[2].noticeNo)

  const second = await start(options)
  const moved = JSON.stringify(first.animals()).replaceAll(first.url, second.url)
  expect(second.animals()).toEqual(JSON.parse(moved))
})

it('names what is wrong, and changes nothing', async () => {
  const { url, animals, close } = await start()
  await expect(run(url, 'status', '없음-1', 'adopted')).rejects.toThrow('no animal numbered 없음-1')
  await expect(run(url, 'insert', '--photos', '9')).rejects.toThrow('photos')
  expect(animals()).toEqual([])
  await close()
  await expect(run(url, 'insert')).rejects.toThrow(`No stand-in answers at ${url}`)
})
