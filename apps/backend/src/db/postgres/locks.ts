import { setTimeout as sleep } from 'node:timers/promises'
import type { Pool } from 'pg'
import { shuttingDown } from '../../lib/api-error'

const RETRY_MS = 100

/** Runs the work under an advisory lock. It asks again and again, so that a stop ends the wait. */
export async function withLock<T>(
  pool: Pool,
  name: string,
  work: () => Promise<T>,
  stopping?: AbortSignal
) {
  const holder = await pool.connect()
  const tryToTake = () => holder.query('select where pg_try_advisory_lock(hashtext($1))', [name])
  try {
    while ((await tryToTake()).rowCount === 0) {
      if (stopping?.aborted) throw shuttingDown()
      await sleep(RETRY_MS)
    }
    return await work()
  } finally {
    // Ending the session releases its lock.
    holder.release(true)
  }
}
