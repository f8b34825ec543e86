import fc from 'fast-check'
import { z } from 'zod'

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\u202e', '\r\nX-Injected: 1', '%', '%ff', '\\', '_', "';--", '.*('],
  ...['__proto__', 'constructor', 'null', '-1', '1e999', '2147483648', '9'.repeat(30), '..%2F..'],
  ...['강남구'.normalize('NFD'), '👨‍👩‍👧‍👦'.repeat(12), '가'.repeat(100), 'a'.repeat(5000)],
]

const EDGE_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '2028-02-29', '9999-12-31']

const text = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.string({ unit: 'grapheme' }),
  fc.jsonValue().map(value => Buffer.from(JSON.stringify(value)).toString('base64url'))
)
const anything = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }))
const day = fc.constantFrom(...EDGE_DAYS)

const FORMATS = {
  uuid: fc.uuid({ version: 4 }),
  email: fc.stringMatching(/^[a-z0-9+.']{1,70}@example\.com$/),
  date: day,
  'date-time': fc
    .tuple(day, fc.constantFrom('00:00:00Z', '23:59:59.9999999Z', '00:00:00+23:59'))
    .map(parts => parts.join('T')),
}

function fitting(schema, known, name) {
  const choices = schema.enum ?? ('const' in schema ? [schema.const] : undefined)
  if (choices) return fc.constantFrom(...choices)
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(option => fitting(option, known, name)))
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([key, field]) => [
        key,
        valueOf(field, known, key),
      ])
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] })
    }
    case 'array':
      return fc.array(valueOf(schema.items, known, name), { maxLength: 3 })
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum })
    case 'boolean':
      return fc.boolean()
    case 'null':
      return fc.constant(null)
    default: {
      const invented =
        FORMATS[schema.format] ??
        (schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : text)
      return known[name] ? fc.oneof(fc.constantFrom(...known[name]), invented) : invented
    }
  }
}

/** Mostly what the schema asks for, so that requests get past validation and reach the database. */
const valueOf = (schema, known, name) =>
  fc.oneof(
    { arbitrary: fitting(schema, known, name), weight: 9 },
    { arbitrary: anything, weight: 1 }
  )

const jsonSchemaOf = schema => z.toJSONSchema(schema, { io: 'input' })
const inUrl = value => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()

/** Requests for an endpoint. `known` holds values that exist on the server, by field name. */
export function arbitraryRequest({ path, params, query, body, upload }, known) {
  const fieldsOf = object => (object ? fitting(jsonSchemaOf(object), known) : fc.constant({}))
  const parts = fc.record({
    params: fieldsOf(params),
    query: fieldsOf(query),
    body: body ? valueOf(jsonSchemaOf(body), known) : fc.constant(undefined),
    file: upload ? fc.oneof(fc.uint8Array(), damaged(known.file)) : fc.constant(undefined),
  })
  return parts.map(({ params, query, body, file }) => {
    // An array becomes a repeated parameter.
    const pairs = Object.entries(query).flatMap(([key, value]) =>
      [value].flat().map(each => [key, inUrl(each)])
    )
    const filled = path.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(inUrl(params[key]) || '-')
    )
    return { path: `${filled}?${new URLSearchParams(pairs)}`, body, file }
  })
}

const damaged = bytes =>
  fc
    .tuple(fc.nat(bytes.length - 1), fc.nat(255), fc.boolean())
    .map(([at, value, cut]) =>
      cut ? bytes.subarray(0, at) : Uint8Array.from(bytes).with(at, value)
    )
