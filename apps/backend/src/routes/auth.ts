import { Router } from 'express'
import type { Services } from '../services'

/** better-auth's own routes, which read the request body themselves. */
export const authRouter = (_services: Services) => Router()
