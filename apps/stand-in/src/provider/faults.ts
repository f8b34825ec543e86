import { z } from 'zod'
import {
  inOrder,
  json,
  QUOTA_SPENT,
  text,
  TOO_FAST,
  UNAUTHORIZED,
  UNKNOWN_KEY,
  xml,
  type Answer,
  type Paging,
} from './answers'
import { FAULT_KINDS, FAULT_TARGETS, PROCESS_STATES } from '../format/choices'

export const faultSchema = z.strictObject({
  kind: z.enum(FAULT_KINDS),
  /** By default every data call, and no photo. */
  target: z.enum(FAULT_TARGETS).optional(),
  /** How long `slow` waits. */
  delayMs: z.int().min(0).max(3_600_000).default(8000),
  /** Where `redirect` leads. By default it leads back to the same address. */
  location: z.url().optional(),
  /** How many of the target's calls succeed first. */
  after: z.int().min(0).default(0),
  /** How many calls fail before the fault clears itself. */
  times: z.int().min(1).optional(),
})

export type Fault = z.input<typeof faultSchema>
export type Target = (typeof FAULT_TARGETS)[number]

/** The faults that stand in for the whole answer. The others spoil the true one. */
export const FAULTY_ANSWERS: Partial<Record<Fault['kind'], Answer>> = {
  serverError: text(500, 'Internal Server Error'),
  xmlError: xml(200, UNKNOWN_KEY),
  unknownKey: json(403, UNKNOWN_KEY),
  quotaSpent: json(403, QUOTA_SPENT),
  tooManyRequests: text(429, 'API token quota exceeded'),
  tooFast: json(429, TOO_FAST),
  unauthorized: UNAUTHORIZED,
  notFound: text(404, 'API not found'),
  htmlPage: {
    status: 200,
    type: 'text/html',
    body: '<html><body>시스템 점검 중입니다.</body></html>',
  },
}

/** The faults of the animal list that look like success, with the usual count. */
export const FAULTY_PAGING: Partial<Record<Fault['kind'], Paging>> = {
  shortPage: (rows, ...page) => inOrder(rows.slice(0, rows.length / 2), ...page),
  repeatedPage: (rows, pageNo, size) =>
    pageNo === 2 ? inOrder(rows, 1, size).reverse() : inOrder(rows, pageNo, size),
  renamedStatus: (...page) =>
    JSON.parse(JSON.stringify(inOrder(...page)).replaceAll(PROCESS_STATES.protecting, '입소')),
}

export function createFaults() {
  let fault: z.output<typeof faultSchema> | null = null
  let callsSeen = 0

  return {
    set(next: Fault | null) {
      fault = faultSchema.nullable().parse(next)
      callsSeen = 0
    },
    /** Counts a call, and gives the fault that strikes it, if any. */
    strike(target: Target) {
      if (!fault || (fault.target ? fault.target !== target : target === 'photos')) return null
      const sinceOnset = callsSeen++ - fault.after
      return sinceOnset >= 0 && sinceOnset < (fault.times ?? Infinity) ? fault : null
    },
  }
}

export type Faults = ReturnType<typeof createFaults>
