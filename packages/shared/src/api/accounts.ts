import type { Endpoints } from './endpoint'

export const accountApi = {} satisfies Endpoints
