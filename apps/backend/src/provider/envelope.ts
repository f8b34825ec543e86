import { z } from 'zod'
import { ProviderError, TooFastError } from './provider-error'

export interface Page {
  rows: unknown[]
  /** The provider overstates this. */
  claimedTotal: number
}

const KEY_REFUSED = 'The provider refused the key'
const QUOTA_SPENT = "The key's daily quota at the provider is spent"
const NO_SUCH_SERVICE = 'The provider has no such service; check PROVIDER_URL'

const REFUSAL_BY_CODE = new Map([
  ['12', NO_SUCH_SERVICE],
  ['20', KEY_REFUSED],
  ['22', QUOTA_SPENT],
  ['30', KEY_REFUSED],
  ['31', KEY_REFUSED],
  ['32', KEY_REFUSED],
])

const REFUSAL_BY_STATUS = new Map([
  [401, KEY_REFUSED],
  [403, KEY_REFUSED],
  [404, NO_SUCH_SERVICE],
  [429, QUOTA_SPENT],
])

const successSchema = z.object({
  response: z.object({
    header: z.object({ resultCode: z.literal('00') }),
    body: z.object({
      items: z.union([z.object({ item: z.unknown().optional() }), z.literal('')]).nullish(),
      totalCount: z.coerce.number().catch(0),
    }),
  }),
})

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** The gateway words a failure as JSON, XML or plain text, under any status, 200 included. */
function failureOf(status: number, text: string) {
  const code = /(?:returnReasonCode|resultCode)\W{1,6}(?!00)(\d{1,3})/.exec(text)?.[1]
  if (code === '23') return new TooFastError()
  const refusal = REFUSAL_BY_CODE.get(code ?? '') ?? REFUSAL_BY_STATUS.get(status)
  if (refusal) return new ProviderError(`${refusal} (${code ? `code ${code}` : `HTTP ${status}`})`)
  if (code) return new ProviderError(`The provider answered error code ${code}`, true)
  if (status !== 200)
    return new ProviderError(`The provider answered HTTP ${status}`, status >= 500)
  return new ProviderError("The provider's answer is not the JSON that it documents", true)
}

export function openEnvelope(status: number, text: string): Page {
  const answer = status === 200 ? successSchema.safeParse(parseJson(text)).data : undefined
  if (!answer) throw failureOf(status, text)
  const { items, totalCount } = answer.response.body
  // A lone row comes as a bare object.
  const rows = items && items.item ? [items.item].flat() : []
  return { rows, claimedTotal: totalCount }
}
