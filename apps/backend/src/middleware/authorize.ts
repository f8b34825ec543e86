import { createHash, timingSafeEqual } from 'node:crypto'
import type { Endpoint } from '@adoption/shared'
import type { Request } from 'express'
import { ApiError } from '../lib/api-error'
import type { Accounts } from '../services/account'

const digest = (text: string) => createHash('sha256').update(text).digest()

export function createAuthorizer(accounts: Accounts, operatorToken: string) {
  return async ({ access }: Endpoint, req: Request) => {
    const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1]
    if (access === 'operator') {
      if (token && timingSafeEqual(digest(token), digest(operatorToken))) return null
      throw new ApiError('unauthorized', "This call needs the operator's token")
    }
    if (!token && access === 'optional') return null
    const member = token ? await accounts.memberOf(token) : null
    if (!member) throw new ApiError('unauthorized', 'Sign in first')
    return member
  }
}
