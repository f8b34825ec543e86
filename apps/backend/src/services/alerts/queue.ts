import { sql } from 'drizzle-orm'
import type PgBoss from 'pg-boss'
import type { Context } from '../../context'
import type { Db } from '../../db/database'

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
  { jobs, log }: Context,
  name: string,
  work: (data: Data) => Promise<void>
) {
  let worker: string | undefined
  const wake = () => void (worker && jobs.notifyWorker(worker))

  return {
    wake,

    async add(tx: Db, data: Data) {
      await jobs.insert([{ name, data, ...RETRIES }], { db: inTransaction(tx) })
    },

    async start() {
      await jobs.createQueue(name)
      worker = await jobs.work<Data>(name, async batch => {
        try {
          for (const job of batch) await work(job.data)
        } catch (err) {
          log.error({ err, queue: name }, 'A job failed')
          throw err
        } finally {
          wake()
        }
      })
    },
  }
}
