import type { z } from 'zod'

/** `optional` serves guests too, and tells the handler who is asking when a token comes along. */
export type Access = 'public' | 'optional' | 'member' | 'operator'

/** One HTTP call. The server's routes, the app's client and the OpenAPI file all read it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  summary: string
  access: Access
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** The name of the multipart field that carries a file. */
  upload?: string
  /** Without `response` or `produces`, the answer is 204. */
  response?: z.ZodType
  /** The media type of an answer that is not JSON. */
  produces?: string
  status?: 201 | 303
}

export type Endpoints = Record<string, Endpoint>

type Part = 'params' | 'query' | 'body'

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.input<E[P]>
}

/** The same once validated, as a handler receives it. */
export type InputOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.output<E[P]>
}

export type AnswerOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void

export const pathOf = (endpoint: Pick<Endpoint, 'path'>, params: Record<string, unknown> = {}) =>
  endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))
