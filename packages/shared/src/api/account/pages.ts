import { z } from 'zod'
import { languages } from '../common'
import type { Endpoints } from '../endpoint'

const page = {
  method: 'get',
  access: 'public',
  query: z.object({
    lang: z.enum(languages).optional().describe('By default `Accept-Language`, or else Korean'),
  }),
  produces: 'text/html',
} as const

/** What anyone may read about the service, with no app. Each names the operator's contact. */
export const servicePages = {
  terms: { ...page, path: '/terms', summary: 'The terms of use' },
  privacy: { ...page, path: '/privacy', summary: 'What is stored about people, and why' },
  help: { ...page, path: '/help', summary: 'Answers to common questions' },
} satisfies Endpoints

export type ServicePage = keyof typeof servicePages

export const servicePageNames = Object.keys(servicePages) as ServicePage[]
