import { readMigrationFiles } from 'drizzle-orm/migrator'
import { migrationsFolder } from '../lib/paths'
import type { Db } from './database'

/** Drizzle skips all that is older than a journal's last entry, so no other program may share ours. */
export const migrationSettings = { migrationsFolder, migrationsTable: 'adoption_migrations' }

export const readMigrations = () => readMigrationFiles(migrationSettings)

/** Release 0.1.0 wrote to Drizzle's default journal. */
export async function adoptJournal(db: Db) {
  const journal = `drizzle.${migrationSettings.migrationsTable}`
  const ours = readMigrations().map(({ folderMillis }) => folderMillis)
  await db.execute(`
    do $$ begin
      if to_regclass('${journal}') is null and to_regclass('drizzle.__drizzle_migrations') is not null
      then
        create table ${journal} (id serial primary key, hash text not null, created_at bigint);
        insert into ${journal} (hash, created_at)
        select hash, created_at from drizzle.__drizzle_migrations where created_at in (${ours.join()});
      end if;
    end $$`)
}
