import express, { Router, type ErrorRequestHandler } from 'express'
import { z } from 'zod'
import { KINDS, PROCESS_STATES } from '../format/choices'
import { faultSchema } from '../provider/faults'
import type { ProviderControls } from '../provider/provider'
import { PHOTO_FIELDS } from '../format/rows'

const keyOf = <Key extends string>(table: Record<Key, unknown>) =>
  z.enum(Object.keys(table) as Key[])

const phrase = z.string().trim().normalize().min(1)
const status = keyOf(PROCESS_STATES)
const photoCount = z.int().min(0).max(PHOTO_FIELDS.length)

const newAnimal = z
  .strictObject({
    kind: keyOf(KINDS),
    region: phrase,
    breed: phrase,
    status,
    photos: photoCount,
    upright: z.boolean(),
    foundDate: z.iso.date(),
    noticeStart: z.iso.date().nullable(),
    noticeEnd: z.iso.date().nullable(),
    noticeNo: phrase,
    fields: z.record(z.string(), z.string()),
  })
  .partial()

const oneAnimal = z.strictObject({ noticeNo: phrase })
const statusChange = oneAnimal.extend({ status })
const noticeChange = oneAnimal.extend({ end: z.iso.date() })
const photoChange = oneAnimal.extend({
  count: photoCount.optional(),
  keep: photoCount.optional(),
  dead: z.boolean().optional(),
})
const faultChange = z.strictObject({ fault: faultSchema.nullable() })

const refuse: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message
  response.status(400).json({ error: { message } })
}

/** Every call needs a JSON body, which no web page can send to another origin unasked. */
export function controlRoutes(provider: ProviderControls) {
  return Router()
    .use(express.json())
    .post('/insert', ({ body }, response) => {
      response.json(provider.insertAnimal(newAnimal.parse(body)))
    })
    .post('/status', ({ body }, response) => {
      const change = statusChange.parse(body)
      response.json(provider.setStatus(change.noticeNo, change.status))
    })
    .post('/notice-end', ({ body }, response) => {
      const { noticeNo, end } = noticeChange.parse(body)
      response.json(provider.setNoticeEnd(noticeNo, end))
    })
    .post('/photos', ({ body }, response) => {
      const { noticeNo, ...change } = photoChange.parse(body)
      response.json(provider.replacePhotos(noticeNo, change))
    })
    .post('/withdraw', ({ body }, response) => {
      response.json(provider.removeAnimal(oneAnimal.parse(body).noticeNo))
    })
    .post('/restore', ({ body }, response) => {
      response.json(provider.restoreAnimal(oneAnimal.parse(body).noticeNo))
    })
    .post('/fault', ({ body }, response) => {
      const change = faultChange.parse(body)
      provider.setFault(change.fault)
      response.json(change)
    })
    .use(refuse)
}
