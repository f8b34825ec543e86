import type { Endpoints } from './endpoint'

export const alertApi = {} satisfies Endpoints

export type AlertEvents = Record<never, never>
