// Tests start hundreds of embedded databases and use each for a moment. `npm test` asks for these
// savings, and benchmarks and recordings get the database as it ships.
import { cpSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { setFlagsFromString } from 'node:v8'

const isWanted = Boolean(process.env.TEST_QUICK_START)

/** Optimising the WebAssembly would take longer than a test uses it. */
export const nodeFlags = isWanted ? ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'] : []
for (const flag of nodeFlags) setFlagsFromString(flag)

/** PostgreSQL's template0 and template1, which only CREATE DATABASE reads. */
const UNREAD = /base.[14]$/

/** While one thread holds a module, V8 gives the others its compiled code. */
const held = {}

export function copyEmbeddedDatabase(from, to) {
  cpSync(from, to, { recursive: true, filter: path => !(isWanted && UNREAD.test(path)) })
  if (!isWanted) return
  const wasm = createRequire(import.meta.url).resolve('@electric-sql/pglite/pglite.wasm')
  held.module ??= new WebAssembly.Module(readFileSync(wasm))
}
