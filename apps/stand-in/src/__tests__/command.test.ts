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

it('keeps its changes over a restart, given a journal', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const options = { animals: 5, journal: join(folder, 'journal') }
  const first = await start(options)
  await run(first.url, 'insert')
  for (const at of [0, 3]) await run(first.url, 'status', first.animals()[at].noticeNo, 'adopted')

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
