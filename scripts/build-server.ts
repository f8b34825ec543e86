import { build } from 'esbuild'
import { serverBundle } from './lib/server-bundle'

await build(serverBundle)
