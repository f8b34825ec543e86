import type { Endpoints } from './endpoint'

export const feedApi = {} satisfies Endpoints
