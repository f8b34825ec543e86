import { api, errorAnswerSchema, errorStatuses } from '@adoption/shared'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { arbitraryRequest } from './support/arbitrary-request'
import { populate } from './support/community'
import { formOf, joinFeed, plainPhoto } from './support/feed'
import { OPERATOR_TOKEN, startTestServer } from './support/server'

const numRuns = Number(process.env.FUZZ_RUNS ?? 60)
const seed = Number(process.env.FUZZ_SEED ?? 1)
/** The stand-in has dead photos, and its mail server refuses some addresses. */
const OTHERS_FAULTS = ['photo_unavailable', 'mail_failed']

let server, community

beforeAll(async () => {
  server = await startTestServer()
  community = await populate(server)
})
afterAll(() => server.close())

/** A fresh member, since calls delete accounts and use up allowances, and what exists for them. */
async function prepare({ path }) {
  const { animals, regionCode } = community
  const member = await joinFeed(server)
  const post = await member.post()
  const idsByResource = {
    shelters: animals.map(({ shelterId }) => shelterId),
    media: [post.imageUrls[0].split('/').at(-1)],
  }
  const noticeNo = animals.map(animal => animal.noticeNo)
  const known = {
    id: idsByResource[path.split('/')[1]] ?? [post.id, (await community.reader.post()).id],
    commentId: [(await member.comment(post)).id],
    noticeNo,
    photoId: animals.flatMap(({ imageUrls }) => imageUrls.map(url => url.split('/').at(-1))),
    linkedNoticeNo: noticeNo,
    region: [regionCode],
    regionCode: [regionCode],
    cursor: [(await server.call('GET', '/animals?limit=1')).body.nextCursor],
    imageUrls: [await member.upload(), ...post.imageUrls],
    returnTo: ['adoption://sign-in', server.url],
    file: await plainPhoto().jpeg().toBuffer(),
  }
  return { member, known }
}

function expectDeclaredAnswer(endpoint, { status, headers, body }) {
  if (status < 400) return void endpoint.response?.parse(body)
  // Someone who follows a dead link is told so by a page.
  if (headers.get('content-type').startsWith('text/html')) {
    return void expect([endpoint.produces, status]).toEqual(['text/html', 404])
  }
  const { code } = errorAnswerSchema.parse(body).error
  expect(status).toBe(errorStatuses[code])
  if (!OTHERS_FAULTS.includes(code)) expect(status, code).toBeLessThan(500)
}

const takesInput = ({ params, query, body, upload }) => params ?? query ?? body ?? upload

test.each(Object.entries(api))('%s answers any request as it declares', async (_, endpoint) => {
  const { member, known } = await prepare(endpoint)
  const token = endpoint.access === 'operator' ? OPERATOR_TOKEN : member.token
  await fc.assert(
    fc.asyncProperty(arbitraryRequest(endpoint, known), async ({ path, body, file }) => {
      const options = { token, body: file ? formOf(file) : body }
      expectDeclaredAnswer(
        endpoint,
        await server.call(endpoint.method.toUpperCase(), path, options)
      )
    }),
    { numRuns: takesInput(endpoint) ? numRuns : 1, seed }
  )
})
