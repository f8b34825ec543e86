import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startStandIn } from '@adoption/stand-in'
import pg from 'pg'
import { readConfig } from '../../config'
import { startServer } from '../../server'

export const OPERATOR_TOKEN = 'operator-token-for-tests'

async function createDatabase(adminUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const run = async statement => {
    const admin = new pg.Client(adminUrl)
    await admin.connect()
    await admin.query(statement).finally(() => admin.end())
  }
  await run(`create database ${name}`)
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href
  return { url, drop: () => run(`drop database ${name} with (force)`) }
}

/**
 * The real server beside its own stand-in, after a full sync. It runs on the embedded database, or
 * on a fresh one in the PostgreSQL that `TEST_DATABASE_URL` names.
 */
export async function startTestServer({ standIn: standInOptions, env, now, ...options } = {}) {
  const standIn = await startStandIn({ animals: 60, now, ...standInOptions })
  const dataDir = await mkdtemp(join(tmpdir(), 'adoption-'))
  const adminUrl = process.env.TEST_DATABASE_URL
  const database = adminUrl ? await createDatabase(adminUrl) : undefined
  const settings = {
    ...standIn.settings,
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    OPERATOR_TOKEN,
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...env,
  }
  const server = await startServer(readConfig(settings), { now, ...options })
  const sync = (scope = 'full') => server.services.sync.run(scope)
  await sync()

  /** Answers `{ status, headers, body }`, with a JSON body parsed. */
  async function call(method, path, { token, body, headers } = {}) {
    const json = body !== undefined && !(body instanceof FormData)
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    }
  }

  async function close() {
    await server.close()
    await standIn.close()
    await database?.drop()
    await rm(dataDir, { recursive: true, force: true })
  }

  return { ...server, standIn, settings, sync, call, close }
}
