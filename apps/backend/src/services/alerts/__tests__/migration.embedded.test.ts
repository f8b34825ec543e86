import { PGlite } from '@electric-sql/pglite'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/pglite'
import { expect, onTestFinished, test } from 'vitest'
import { migrationsFolder } from '../../../lib/paths'
import { createInbox } from '../inbox'

const MIGRATIONS_OF_0_1_0 = 2

test("0.1.0's inboxes keep their owners, their order and what was read", async () => {
  const client = new PGlite()
  onTestFinished(() => client.close())
  const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''))
  await client.exec(migrations.slice(0, MIGRATIONS_OF_0_1_0).join(';'))
  await client.exec(`
    insert into users (id) values ('mina'), ('jun');
    insert into notifications (user_id, round, title, read, sent_at, type, notice_no, body)
    select *, 'newInRegion', 'A-1', '' from (values
      ('mina', 7, 'third', true, now()),
      ('mina', 3, 'second', false, now()),
      ('mina', 3, 'first', true, now() - interval '1 second'),
      ('jun', 3, 'only', false, now()),
      ('deleted', 3, 'orphan', false, now())) stored`)
  await client.exec(migrations.slice(MIGRATIONS_OF_0_1_0).join(';'))

  const inbox = createInbox({ db: drizzle({ client }) }, { findMany: () => new Map([['A-1', {}]]) })
  expect(await inbox.page('mina', { limit: 9 })).toMatchObject({
    unread: 1,
    items: [
      { title: 'third', read: true, type: 'newInRegion' },
      { title: 'second', read: false },
      { title: 'first', read: true },
    ],
  })
  expect(await inbox.news('jun')).toMatchObject({ count: 1, latest: { title: 'only' } })
  expect((await client.query("select nextval('news_number_seq')")).rows).toEqual([{ nextval: 5 }])
})
