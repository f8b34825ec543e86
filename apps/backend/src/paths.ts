import { fileURLToPath } from 'node:url'

// The bundle lies in `dist/`, beside `src/`, so these hold for both.
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export const migrationsFolder = folder('../migrations')
export const webAppFolder = folder('../../../dist/web')
