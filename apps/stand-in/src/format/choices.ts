// Apart from the rest, since every `adoption` command loads them for its help.
import type { Kind } from '@adoption/shared'

export const PROCESS_STATES = {
  protecting: '보호중',
  adopted: '종료(입양)',
  returned: '종료(반환)',
  euthanised: '종료(안락사)',
  deceased: '종료(자연사)',
  transferred: '종료(기증)',
  released: '종료(방사)',
}

export type Status = keyof typeof PROCESS_STATES

export const KINDS = {
  dog: { code: '417000', name: '개', label: '[개]' },
  cat: { code: '422400', name: '고양이', label: '[고양이]' },
  other: { code: '429900', name: '기타', label: '[기타축종]' },
} satisfies Record<Kind, unknown>

export const FAULT_KINDS = [
  'slow',
  'hang',
  'cutShort',
  'serverError',
  'xmlError',
  'unknownKey',
  'quotaSpent',
  'tooManyRequests',
  'tooFast',
  'unauthorized',
  'noRows',
  'shortPage',
  'repeatedPage',
  'renamedStatus',
  'notFound',
  'htmlPage',
  'truncatedFile',
  'redirect',
] as const

export const FAULT_TARGETS = ['animals', 'regions', 'shelters', 'photos'] as const
