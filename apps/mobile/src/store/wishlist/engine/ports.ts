import type { ErrorCode } from '@adoption/shared'
import type { Snapshot, Update } from '../core/confirmed'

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

/** Whose call it is, from which device, and when. The signal aborts when that session ends. */
export interface Caller {
  token: string
  signal: AbortSignal
  device: string
  now: number
}

/** The server's answer that a change will never be taken. Any other failure is tried again. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code)
  }
}

export interface Transport<Item, Each> {
  list: (caller: Caller) => Promise<Snapshot<Item>>
  send: (caller: Caller, change: Each) => Promise<Update<Item>>
}

/** What the engine knows of the device. */
export interface Ports<Problem = never> {
  storage: KeyValueStorage
  clock: Clock
  /** Tells the user. */
  report: (problem: Problem | 'notSaved' | 'unreadable') => void
}
