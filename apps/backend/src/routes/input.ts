import { memoise, type Endpoint } from '@adoption/shared'
import type { Request } from 'express'
import { z } from 'zod'
import { ApiError } from '../lib/api-error'

const MAX_CAUSES = 5
const MAX_NAME_LENGTH = 50
/** Pages, photos and sign-in callbacks are reached by links, to which other sites add parameters. */
const LINKED = /^(text\/html|image\/)/

const compiled = memoise((schema: z.ZodType) => z.compile(schema))

const refusal = (causes: string[]) =>
  new ApiError('invalid_request', causes.slice(0, MAX_CAUSES).join('; '))

/** A misspelt filter would otherwise answer everything. */
function refuseUnknownParameters({ query, produces = '' }: Endpoint, names: string[]) {
  const unknown = names.filter(name => !query || !Object.hasOwn(query.shape, name))
  if (unknown.length === 0 || LINKED.test(produces)) return
  throw refusal(unknown.map(name => `${name.slice(0, MAX_NAME_LENGTH)}: Unknown query parameter`))
}

export function parseInput(endpoint: Endpoint, req: Request) {
  const sent = req.query
  refuseUnknownParameters(endpoint, Object.keys(sent))
  // A blank parameter, as in `?region=&kind=dog`, counts as one left out.
  const query = Object.fromEntries(Object.entries(sent).filter(([, value]) => value !== ''))
  const given = { params: req.params, query, body: req.body as unknown }
  if (endpoint.body && given.body === undefined) {
    throw refusal(['body: Send it as Content-Type: application/json'])
  }
  const input: Record<string, unknown> = {}
  for (const part of ['params', 'query', 'body'] as const) {
    const result = endpoint[part] && compiled(endpoint[part]).safeParse(given[part])
    if (result?.error) {
      const { issues } = result.error
      throw refusal(issues.map(({ path, message }) => `${path.join('.') || part}: ${message}`))
    }
    input[part] = result?.data
  }
  return input
}
