import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { z } from 'zod'
import { describeApi } from '../../../../scripts/lib/describe-api'
import { accessTable, sendAs } from './support/access'
import { getAnimal } from './support/animals'
import { populate } from './support/community'
import { joinFeed } from './support/feed'
import { narrowings } from './support/narrowings'
import { OPERATOR_TOKEN, startTestServer } from './support/server'

const releases = join(import.meta.dirname, 'releases')
const today = describeApi()

let server, animal, other

beforeAll(async () => {
  server = await startTestServer()
  const { noticeNo } = server.standIn.insertAnimal()
  other = (await populate(server)).reader
  animal = await getAnimal(server, noticeNo)
})
afterAll(() => server.close())

/** All that a call takes, as the schema of one object. */
function inputOf({ parameters, requestBody }) {
  const bodies = Object.entries(requestBody?.content ?? {})
  const parts = [
    ...parameters,
    ...bodies.map(([name, { schema }]) => ({ ...requestBody, name, schema })),
  ]
  // A parameter that may now be repeated may still be given once.
  const once = part => (part.in === 'query' && part.schema.items) || part.schema
  return {
    properties: Object.fromEntries(parts.map(part => [part.name, once(part)])),
    required: parts.filter(part => part.required).map(part => part.name),
  }
}

describe.each(readdirSync(releases))('the OpenAPI file of %s', version => {
  const text = readFileSync(join(releases, version, 'openapi.json'), 'utf8')
  const { paths, components } = JSON.parse(text.replaceAll('#/components/schemas/', '#/$defs/'))
  const promised = schema => z.fromJSONSchema({ ...schema, $defs: components.schemas })
  const calls = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, was]) => [method, path, was])
  )

  describe.each(calls)('%s %s', (method, path, was) => {
    test('is declared for the same callers, and takes all that it took', () => {
      const is = today.paths[path][method]
      expect(is.security).toEqual(expect.arrayContaining(was.security))
      expect(narrowings(inputOf(was), inputOf(is), 'input')).toEqual([])
    })

    test('answers what it promised', async () => {
      const route = `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`
      const owner = await joinFeed(server)
      const [, prepare] = accessTable[route]
      const call = (await prepare?.({ server, animal, owner, other, round: 0 })) ?? {}
      if (call.body) promised(was.requestBody.content['application/json'].schema).parse(call.body)
      const [caller] = was.security.flatMap(Object.keys)
      const token = { member: owner.token, operator: OPERATOR_TOKEN }[caller]

      const { status, type, text } = await sendAs(server, route, token, call)

      expect(Object.keys(was.responses), text).toContain(String(status))
      const [[produces, { schema }] = [undefined, {}]] = Object.entries(
        was.responses[status].content ?? {}
      )
      if (produces && status < 300) expect(type).toContain(produces)
      if (schema) promised(schema).parse(JSON.parse(text))
    })
  })
})
