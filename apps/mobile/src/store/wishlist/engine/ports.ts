import type { ErrorCode, WishlistSnapshot, WishlistUpdate } from '@adoption/shared'
import type { Change } from '../core/lists'

interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface Clock {
  now: () => number
  /** Returns how to cancel. */
  after: (ms: number, callback: () => void) => () => void
}

/** Whose call it is. The signal aborts when that session ends. */
interface Caller {
  token: string
  signal: AbortSignal
}

/** The server's answer that a change will never be taken. Any other failure is tried again. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code)
  }
}

export interface Transport {
  list: (caller: Caller) => Promise<WishlistSnapshot>
  send: (caller: Caller, device: string, change: Change) => Promise<WishlistUpdate>
  merge: (caller: Caller, device: string, changes: Change[]) => Promise<WishlistSnapshot>
}

/** What the user is told. */
export type Problem = 'full' | 'unlisted' | 'refused' | 'notMerged' | 'notSaved' | 'unreadable'

/** All that the engine knows of the world. */
export interface Ports {
  storage: KeyValueStorage
  transport: Transport
  clock: Clock
  report: (problem: Problem) => void
}
