import type { Request, RequestHandler, Response } from 'express'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Query } from './animal-search'
import { page, type Answer } from './answers'
import { FAULTY_ANSWERS, type Fault, type Faults, type Target } from './faults'

export interface Call {
  target: Target
  /** Percent-decoded, so a bracketed photo name reads as it does in its record. */
  path: string
  query: Query
}

function send(response: Response, { status, type, body }: Answer, fault?: string) {
  const bytes = Buffer.from(body)
  const firstHalf = bytes.subarray(0, bytes.length / 2)
  const sent = fault === 'truncatedFile' ? firstHalf : bytes
  response.status(status).type(type).set('Content-Length', String(sent.length))
  if (fault === 'cutShort') response.write(firstHalf, () => response.destroy())
  else response.end(sent)
}

/** Wraps an answer in what every provider call goes through: the call log and the faults. */
export function createGateway(faults: Faults, calls: Call[]) {
  return (
      target: Target,
      answer: (query: Query, request: Request, fault?: Fault['kind']) => Answer | Promise<Answer>
    ): RequestHandler =>
    async (request, response) => {
      const query = Object.fromEntries(new URL(request.url, 'http://stand-in').searchParams)
      calls.push({ target, path: decodeURI(request.path), query })

      const fault = faults.strike(target)
      if (fault?.kind === 'hang') return
      if (fault?.kind === 'redirect') return response.redirect(fault.location ?? request.url)
      if (fault?.kind === 'slow') await sleep(fault.delayMs, undefined, { ref: false })
      const faulty =
        fault?.kind === 'noRows' ? page([], query) : fault && FAULTY_ANSWERS[fault.kind]
      send(response, faulty ?? (await answer(query, request, fault?.kind)), fault?.kind)
    }
}

export type Gateway = ReturnType<typeof createGateway>
