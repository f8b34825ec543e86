import { runTasks } from './lib/tasks'

await runTasks('check')
