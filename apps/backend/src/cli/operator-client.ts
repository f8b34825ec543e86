import { readFile } from 'node:fs/promises'
import type { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import {
  api,
  pathOf,
  type About,
  type AnswerOf,
  type Endpoint,
  type ErrorAnswer,
  type RequestOf,
} from '@adoption/shared'
import axios from 'axios'
import { localUrl, readConfigWithoutKey } from '../lib/config'
import { secretFile } from '../lib/secrets'
import { demoRoot } from './demo-folder'

const readToken = (dataDir: string) =>
  readFile(secretFile(dataDir, 'OPERATOR_TOKEN'), 'utf8').then(
    text => text.trim(),
    () => undefined
  )

const bearing = (token = '') => ({ authorization: `Bearer ${token}` })

/** Finds the running server and its token from the same settings that it was started with. */
async function locate() {
  const { HOST, PORT, DATA_DIR, OPERATOR_TOKEN } = readConfigWithoutKey(process.env)
  const url = localUrl(HOST, PORT)
  // With its token, a demo says what it is even past the rate limit. Any other answer is a real server's.
  const headers = bearing(await readToken(demoRoot(DATA_DIR)))
  const about = await fetch(url + api.getAbout.path, { headers })
    .then(response => response.json() as Promise<Partial<About>>)
    .catch(() => {
      throw new Error(
        `No server answers at ${url}. Start it, or set the HOST and PORT that it uses.`
      )
    })
  const folder = about.sampleData ? demoRoot(DATA_DIR) : DATA_DIR
  const token = OPERATOR_TOKEN ?? (await readToken(folder))
  if (token) return { url, token }
  const file = secretFile(folder, 'OPERATOR_TOKEN')
  throw new Error(
    `Could not read ${file}. Set the DATA_DIR or OPERATOR_TOKEN that the server uses.`
  )
}

/** Calls the running server as its operator. A refusal becomes an error with the server's words. */
export async function streamAsOperator<E extends Endpoint>(endpoint: E, input: RequestOf<E>) {
  const { url, token } = await locate()
  const { params, query, body } = input as Partial<Record<string, Record<string, unknown>>>
  // Not `fetch`, which gives up after five minutes: a sync on a slow day takes longer.
  const { status, data } = await axios<Readable>(url + pathOf(endpoint, params), {
    method: endpoint.method,
    headers: bearing(token),
    params: query,
    data: body,
    responseType: 'stream',
    proxy: false,
    validateStatus: null,
  })
  if (status === 401)
    throw new Error('The server refused the token. Check OPERATOR_TOKEN and DATA_DIR.')
  if (status >= 400) throw new Error(((await json(data)) as ErrorAnswer).error.message)
  return data
}

export async function callAsOperator<E extends Endpoint>(endpoint: E, input: RequestOf<E>) {
  const answer = await streamAsOperator(endpoint, input)
  return (endpoint.response ? await json(answer) : void answer.resume()) as AnswerOf<E>
}
