import { expect, onTestFinished, test, vi } from 'vitest'
import { createTurns } from '../../db/turns'
import { createLog } from '../../lib/log'
import { startUpkeep } from '../upkeep'

const DAY_MS = 86_400_000

test.each(['00:00:00.000', '18:59:59.999', '19:30:00.000'])(
  'in a day from %s, no sweep is missed or repeated, though one of them fails',
  async time => {
    vi.useFakeTimers({ now: new Date(`2027-03-10T${time}Z`) })
    onTestFinished(() => void vi.useRealTimers())
    const stop = new AbortController()
    const failing = vi.fn().mockRejectedValue(new Error('The database is away'))
    const [uploads, photos, trim] = [vi.fn(), vi.fn(), vi.fn()]
    const runs = () => [failing, uploads, photos, trim].map(({ mock }) => mock.calls.length)
    const database = { exclusively: createTurns().take }
    startUpkeep(
      { database, log: createLog('silent'), stopping: stop.signal },
      {
        accounts: { sweep: failing },
        feed: { uploads: { sweep: uploads } },
        gallery: { sweep: photos },
        alerts: { inbox: { trim } },
      }
    )

    await vi.advanceTimersByTimeAsync(DAY_MS)
    expect(runs()).toEqual([24, 24, 24, 1])
    stop.abort()
    expect(vi.getTimerCount()).toBe(0)
  }
)
