import { z } from 'zod'
import manifest from '../../package.json'
import {
  animalSchema,
  api,
  errorAnswerSchema,
  shelterSchema,
  type Access,
  type Endpoint,
} from '../../packages/shared/src'

const SECURITY: Record<Access, object[]> = {
  public: [],
  optional: [{}, { member: [] }],
  member: [{ member: [] }],
  operator: [{ operator: [] }],
}

const answers = z
  .registry<{ id: string }>()
  .add(errorAnswerSchema, { id: 'Error' })
  .add(animalSchema, { id: 'Animal' })
  .add(shelterSchema, { id: 'Shelter' })
  .add(api.getMe.response, { id: 'Profile' })
  .add(api.getPost.response, { id: 'Post' })

const addressOf = (id: string) => `#/components/schemas/${id}`
const asJson = (schema: object) => ({ 'application/json': { schema } })

/** Drops what zod spells out although `format` and `integer` say it. */
function override({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum
  // A later release may add fields to an answer.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties
}

const embedded = ({ $schema, $id, ...schema }: z.core.JSONSchema.BaseSchema) => schema
const inputOf = (schema: z.ZodType) => embedded(z.toJSONSchema(schema, { io: 'input', override }))

function parametersOf(place: 'path' | 'query', object?: z.ZodObject) {
  const { properties = {}, required = [] } = object ? inputOf(object) : {}
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }))
}

function requestBodyOf({ body, upload }: Endpoint) {
  if (body) return { required: true, content: asJson(inputOf(body)) }
  if (!upload) return undefined
  const file = { type: 'string', contentMediaType: 'application/octet-stream' }
  const schema = { type: 'object', properties: { [upload]: file }, required: [upload] }
  return { required: true, content: { 'multipart/form-data': { schema } } }
}

function successOf(name: string, endpoint: Endpoint) {
  const { response, produces } = endpoint
  const status = endpoint.status ?? 200
  const description = 'Success'
  if (produces) return { [status]: { description, content: { [produces]: {} } } }
  if (!response) return { 204: { description } }
  const id = answers.get(response)?.id ?? `${name}Answer`
  if (!answers.has(response)) answers.add(response, { id })
  return { [status]: { description, content: asJson({ $ref: addressOf(id) }) } }
}

export function describeApi() {
  const paths: Record<string, Record<string, object>> = {}
  for (const [name, endpoint] of Object.entries<Endpoint>(api)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})
    operations[endpoint.method] = {
      operationId: name,
      summary: endpoint.summary,
      security: SECURITY[endpoint.access],
      parameters: [
        ...parametersOf('path', endpoint.params),
        ...parametersOf('query', endpoint.query),
      ],
      requestBody: requestBodyOf(endpoint),
      responses: {
        ...successOf(name, endpoint),
        default: { $ref: '#/components/responses/Error' },
      },
    }
  }

  const { schemas } = z.toJSONSchema(answers, { uri: addressOf, override })
  const bearer = { type: 'http', scheme: 'bearer' }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Animal Adoption Listing',
      version: manifest.version,
      description: manifest.description,
    },
    paths,
    components: {
      schemas: Object.fromEntries(Object.entries(schemas).map(([id, it]) => [id, embedded(it)])),
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: asJson({ $ref: addressOf('Error') }),
        },
      },
      securitySchemes: {
        member: { ...bearer, description: 'The token of a sign-in' },
        operator: { ...bearer, description: "The server's `OPERATOR_TOKEN`" },
      },
    },
  }
}
