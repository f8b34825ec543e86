import { fileURLToPath } from 'node:url'

// This file runs from the source and from the bundle.
const backend = import.meta.url.replace(/(src\/lib|dist)\/[^/]+$/, '')
const folder = (path: string) => fileURLToPath(new URL(path, backend))

export const migrationsFolder = folder('migrations')
export const webAppFolder = folder('../../dist/web')
/** Always the built file, since a thread cannot start from TypeScript. */
export const databaseThreadFile = folder('dist/database-thread.js')
