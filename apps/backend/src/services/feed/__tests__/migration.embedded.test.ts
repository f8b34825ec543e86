import { PGlite } from '@electric-sql/pglite'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { expect, onTestFinished, test } from 'vitest'
import { migrationsFolder } from '../../../lib/paths'

test("0.1.0's reports stay, and an author's own no longer counts", async () => {
  const client = new PGlite()
  onTestFinished(() => client.close())
  const [first, second, ...later] = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
    sql.join('')
  )
  await client.exec(`${first}; ${second};
    insert into users (id) values ('author'), ('reader');
    insert into posts (id, author_id, text, created_at) values (gen_random_uuid(), 'author', '', now());
    insert into reports (post_id, reporter_id, reason, created_at)
      select posts.id, users.id, 'spam', now() from posts, users`)

  await client.exec(later.join(';'))

  expect((await client.query('select reporter_id, counts from reports order by 1')).rows).toEqual([
    { reporter_id: 'author', counts: false },
    { reporter_id: 'reader', counts: true },
  ])
})
