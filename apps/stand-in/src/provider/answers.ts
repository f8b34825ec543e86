import escapeHtml from 'escape-html'
import type { Query } from './animal-search'

const DEFAULT_PAGE_SIZE = 10
const LARGEST_PAGE_SIZE = 1000

export interface Answer {
  status: number
  type: string
  body: string | Buffer
}

function xmlElement(name: string, value: unknown): string {
  if (Array.isArray(value)) return value.map(item => xmlElement(name, item)).join('')
  if (value === undefined) return ''
  const content = value && typeof value === 'object' ? xmlChildren(value) : escapeHtml(`${value}`)
  return `<${name}>${content}</${name}>`
}

const xmlChildren = (parent: object) =>
  Object.entries(parent)
    .map(([name, value]) => xmlElement(name, value))
    .join('')

export const xml = (status: number, document: object): Answer => ({
  status,
  type: 'application/xml',
  body: `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>${xmlChildren(document)}`,
})

export const json = (status: number, document: object): Answer => ({
  status,
  type: 'application/json',
  body: JSON.stringify(document),
})

export const text = (status: number, body: string): Answer => ({ status, type: 'text/plain', body })

const gatewayError = (returnReasonCode: string, returnAuthMsg: string) => ({
  OpenAPI_ServiceResponse: {
    cmmMsgHeader: { errMsg: 'SERVICE ERROR', returnAuthMsg, returnReasonCode },
  },
})

export const UNKNOWN_KEY = gatewayError('30', 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR')
export const QUOTA_SPENT = gatewayError('22', 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR')
export const TOO_FAST = gatewayError(
  '23',
  'LIMITED_NUMBER_OF_SERVICE_REQUESTS_PER_SECOND_EXCEEDS_ERROR'
)
export const UNAUTHORIZED = text(401, 'Unauthorized')

const positive = (value = '') => (/^[1-9]\d*$/.test(value) ? Number(value) : undefined)

export type Paging = (rows: unknown[], pageNo: number, size: number) => unknown[]

export const inOrder: Paging = (rows, pageNo, size) =>
  rows.slice((pageNo - 1) * size, pageNo * size)

/** One page of `rows` in the provider's envelope. */
export function page(
  rows: unknown[],
  query: Query,
  totalCount = rows.length,
  paging = inOrder
): Answer {
  const pageNo = positive(query.pageNo) ?? 1
  const numOfRows = Math.min(positive(query.numOfRows) ?? DEFAULT_PAGE_SIZE, LARGEST_PAGE_SIZE)
  const item = paging(rows, pageNo, numOfRows)
  const items = item.length === 0 ? {} : { item: item.length === 1 ? item[0] : item }
  const response = {
    header: { reqNo: 1, resultCode: '00', resultMsg: 'NORMAL SERVICE.' },
    body: { items, numOfRows, pageNo, totalCount },
  }
  return (query._type === 'json' ? json : xml)(200, { response })
}
