import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import type PgBoss from 'pg-boss'
import type { Context } from '../context'
import type { Db } from '../../db/database'

const POLL_MS = 2000
/** So that the database works on one job while this server works on another. */
const JOBS_AT_ONCE = 3
/** A job that a crash left running is tried again once it has expired. */
const RETRIES = { expireInSeconds: 60, retryLimit: 10, retryDelay: 1, retryBackoff: true }

/** pg-boss hands over SQL with `$1` placeholders, which Drizzle takes only as a template. */
const inTransaction = (tx: Db): PgBoss.Db => ({
  async executeSql(text, values) {
    const pieces = text
      .split(/\$(\d+)/)
      .map((piece, index) =>
        index % 2 === 0 ? sql.raw(piece) : sql.param(values[Number(piece) - 1] ?? null)
      )
    return (await tx.execute(sql.join(pieces))) as { rows: unknown[] }
  },
})

/** A pg-boss queue whose jobs are added within a transaction, and start without waiting for a poll. */
export function createQueue<Data extends object>(
  { jobs, log, stopping }: Context,
  name: string,
  work: (data: Data) => Promise<void>
) {
  let alarm = new AbortController()
  const wake = () => alarm.abort()
  const report = (err: unknown) => log.error({ err, queue: name }, 'A job failed')

  async function settle({ id, data }: PgBoss.Job<Data>) {
    try {
      await work(data)
      await jobs.complete(name, id)
    } catch (error) {
      report(error)
      await jobs.fail(name, id).catch(report)
    }
  }

  // `jobs.work` does not await a job's settling, so a database lost at that moment ends the process.
  async function keepWorking() {
    while (!stopping.aborted) {
      alarm = new AbortController()
      const batch = await jobs.fetch<Data>(name, { batchSize: JOBS_AT_ONCE })
      if (batch.length > 0) await Promise.all(batch.map(settle))
      else await sleep(POLL_MS, undefined, { signal: alarm.signal }).catch(() => {})
    }
  }

  return {
    wake,

    async add(tx: Db, data: Data) {
      await jobs.insert([{ name, data, ...RETRIES }], { db: inTransaction(tx) })
    },

    async start() {
      await jobs.createQueue(name)
      stopping.addEventListener('abort', wake)
      void keepWorking()
    },
  }
}
