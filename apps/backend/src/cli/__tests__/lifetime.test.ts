import { expect, onTestFinished, test, vi } from 'vitest'
import { untilStopped } from '../lifetime'

test('20 seconds after the first signal the process exits with 1, and says why', async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks())
  const on = vi.spyOn(process, 'on').mockReturnThis()
  const exit = vi.spyOn(process, 'exit').mockReturnThis()
  const print = vi.spyOn(console, 'error').mockReturnThis()
  const stopped = untilStopped()
  const { SIGINT, SIGTERM } = Object.fromEntries(on.mock.calls)

  await vi.advanceTimersByTimeAsync(60_000)
  SIGTERM()
  await stopped
  await vi.advanceTimersByTimeAsync(19_999)
  SIGINT()
  expect(exit).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(exit).toHaveBeenCalledWith(1)
  expect(print).toHaveBeenCalledWith(expect.stringContaining('after 20 seconds'))
})
