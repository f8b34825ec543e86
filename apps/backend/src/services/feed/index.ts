import type { Context } from '../../context'
import type { Accounts } from '../accounts'
import type { Catalogue } from '../catalogue'

export function createFeed(_context: Context, _deps: { accounts: Accounts; catalogue: Catalogue }) {
  return {}
}
