import { build } from './lib/tasks'

await build('all')
