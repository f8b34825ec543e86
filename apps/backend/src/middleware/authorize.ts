import { hash, timingSafeEqual } from 'node:crypto'
import type { Endpoint } from '@adoption/shared'
import type { Request } from 'express'
import { ApiError } from '../lib/api-error'
import type { Accounts } from '../services/account'

export type IsOperator = (req: Request) => boolean

const digest = (text: string) => hash('sha256', text, 'buffer')
const tokenOf = (req: Request) => /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1]

export const recogniseOperator =
  (operatorToken: string): IsOperator =>
  req => {
    const token = tokenOf(req)
    return token !== undefined && timingSafeEqual(digest(token), digest(operatorToken))
  }

export function createAuthorizer(accounts: Accounts, isOperator: IsOperator) {
  return async ({ access }: Endpoint, req: Request) => {
    if (access === 'operator') {
      if (isOperator(req)) return null
      throw new ApiError('unauthorized', "This call needs the operator's token")
    }
    const token = tokenOf(req)
    if (!token && access === 'optional') return null
    const member = token ? await accounts.memberOf(token) : null
    if (!member) throw new ApiError('unauthorized', 'Sign in first')
    return member
  }
}
