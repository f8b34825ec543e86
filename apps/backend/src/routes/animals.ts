import { api } from '@adoption/shared'
import type { Request, RequestHandler, Response } from 'express'
import type { Services } from '../services'
import type { Answer } from '../services/catalogue'
import { rawRoute, route } from './route'

function send(req: Request, res: Response, answer: Answer) {
  res.setHeader('ETag', answer.etag)
  res.setHeader('Cache-Control', 'no-cache')
  res.vary('Accept-Encoding')
  if (req.fresh) return res.status(304).end()
  const compress = req.acceptsEncodings('gzip') !== false
  const body = compress ? answer.gzipped() : answer.json
  if (compress) res.setHeader('Content-Encoding', 'gzip')
  res.setHeader('Content-Type', 'application/json; charset=utf-8')
  res.setHeader('Content-Length', body.length)
  return res.end(body)
}

/** Most requests are for a page that has been asked for before, and need no parsing or routing. */
export const sendReadyPages =
  ({ catalogue }: Services): RequestHandler =>
  (req, res, next) => {
    const answer = req.method === 'GET' && catalogue.readyPage(req.url)
    if (answer) send(req, res, answer)
    else next()
  }

export const animalRoutes = ({ catalogue }: Services) => [
  rawRoute(api.listAnimals, async ({ query, req, res }) =>
    send(req, res, await catalogue.page(query, req.url))
  ),
  rawRoute(api.listFacets, async ({ query, req, res }) =>
    send(req, res, await catalogue.facets(query, req.url))
  ),
  rawRoute(api.listSuggestions, async ({ query, req, res }) =>
    send(req, res, await catalogue.suggestions(query, req.url))
  ),
  route(api.nameFacetValues, ({ query }) => catalogue.names(query)),
  route(api.countAnimals, ({ query }) => catalogue.counts(query)),
  route(api.listRelated, ({ params }) => catalogue.related(params.noticeNo)),
  rawRoute(api.listRegions, async ({ req, res }) => send(req, res, await catalogue.regionList())),
  route(api.getAnimal, ({ params }) => catalogue.animal(params.noticeNo)),
  route(api.getShelter, ({ params }) => catalogue.shelter(params.id)),
]
