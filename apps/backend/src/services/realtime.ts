import type { Server } from 'node:http'
import type { MemberEvents } from '@adoption/shared'
import type { Context } from '../context'
import type { Accounts } from './accounts'

export interface Realtime {
  attach: (http: Server) => void
  /** Reaches every connected device of the member, on any server. */
  send: <E extends keyof MemberEvents>(memberId: string, event: E, payload: MemberEvents[E]) => void
  close: () => Promise<void>
}

export function createRealtime(_context: Context, _deps: { accounts: Accounts }): Realtime {
  return { attach() {}, send() {}, async close() {} }
}
