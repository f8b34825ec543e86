import type { AnswerOf, Endpoint, InputOf } from '@adoption/shared'
import { Router, type Request, type Response } from 'express'
import type { Member } from '../services/account'
import { parseInput } from './input'

type Caller<E extends Endpoint> = E['access'] extends 'member'
  ? { member: Member }
  : { member: Member | null }

type Call<E extends Endpoint> = InputOf<E> & Caller<E> & { req: Request; res: Response }

export interface Route {
  endpoint: Endpoint
  handle: (call: never) => unknown
}

/** Binds an endpoint to a handler that writes the response itself. */
export function rawRoute<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => unknown) {
  return { endpoint, handle } satisfies Route
}

/** Binds an endpoint to a handler that returns its answer. */
export function route<E extends Endpoint>(
  endpoint: E,
  answer: (call: Call<E>) => AnswerOf<E> | Promise<AnswerOf<E>>
): Route {
  return rawRoute(endpoint, async call => {
    const body = await answer(call)
    if (endpoint.response) call.res.status(endpoint.status ?? 200).json(body)
    else call.res.status(204).end()
  })
}

/** `authorize` throws unless the request has the access that its endpoint asks for. */
export function createRouter(
  routes: Route[],
  authorize: (endpoint: Endpoint, req: Request) => Promise<Member | null>
) {
  const router = Router()
  for (const { endpoint, handle } of routes) {
    const isPrivate = endpoint.access !== 'public' || endpoint.path.startsWith('/auth/')
    router[endpoint.method](endpoint.path, async (req, res) => {
      if (isPrivate) res.setHeader('Cache-Control', 'no-store')
      const member = endpoint.access === 'public' ? null : await authorize(endpoint, req)
      await handle({ ...parseInput(endpoint, req), member, req, res } as never)
    })
  }
  return router
}
