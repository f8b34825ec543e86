import { readFile } from 'node:fs/promises'
import {
  api,
  pathOf,
  type About,
  type AnswerOf,
  type Endpoint,
  type ErrorAnswer,
  type RequestOf,
} from '@adoption/shared'
import { localUrl, readConfigWithoutKey } from '../config'
import { secretFile } from '../secrets'
import { demoRoot } from './demo-folder'

/** Finds the running server and its token from the same settings that it was started with. */
async function locate() {
  const { HOST, PORT, DATA_DIR, OPERATOR_TOKEN } = readConfigWithoutKey(process.env)
  const url = localUrl(HOST, PORT)
  const about = await fetch(url + api.getAbout.path)
    .then(response => response.json() as Promise<About>)
    .catch(() => {
      throw new Error(
        `No server answers at ${url}. Start it, or set the HOST and PORT that it uses.`
      )
    })
  const file = secretFile(about.sampleData ? demoRoot(DATA_DIR) : DATA_DIR, 'OPERATOR_TOKEN')
  const token =
    OPERATOR_TOKEN ??
    (await readFile(file, 'utf8').catch(() => {
      throw new Error(
        `Could not read ${file}. Set the DATA_DIR or OPERATOR_TOKEN that the server uses.`
      )
    }))
  return { url, token: token.trim() }
}

/** Calls the running server as its operator. A refusal becomes an error with the server's words. */
export async function fetchAsOperator<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  headers = {}
) {
  const { url, token } = await locate()
  const { params, query, body } = input as Partial<
    Record<string, Record<string, string | undefined>>
  >
  const given = Object.entries(query ?? {}).filter(
    (entry): entry is [string, string] => entry[1] !== undefined
  )
  const response = await fetch(
    `${url}${pathOf(endpoint, params)}?${new URLSearchParams(given).toString()}`,
    {
      method: endpoint.method.toUpperCase(),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    }
  )
  if (!response.ok) throw new Error(((await response.json()) as ErrorAnswer).error.message)
  return response
}

export async function callAsOperator<E extends Endpoint>(endpoint: E, input: RequestOf<E>) {
  const response = await fetchAsOperator(endpoint, input)
  return (endpoint.response && (await response.json())) as AnswerOf<E>
}
