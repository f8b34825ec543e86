import type { Endpoints } from './endpoint'

export const operatorApi = {} satisfies Endpoints
