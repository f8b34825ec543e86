import { ApiFailure } from '@/lib/network/api'

/** The server refused what a link holds, such as half a region's code. No retry will help. */
export const isBadLink = (error: unknown) => error instanceof ApiFailure && error.status === 400
