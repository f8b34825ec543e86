import { z } from 'zod'

/** Every error that the API answers, with its HTTP status. The app words them from the code. */
export const errorStatuses = {
  invalid_request: 400,
  unknown_region: 400,
  invalid_cursor: 400,
  unknown_upload: 400,
  wrong_code: 400,
  code_expired: 400,
  social_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  nickname_required: 403,
  not_found: 404,
  nickname_taken: 409,
  wishlist_full: 409,
  notes_full: 409,
  subscription_exists: 409,
  subscription_limit: 409,
  too_large: 413,
  too_many_pixels: 413,
  not_an_image: 415,
  rate_limited: 429,
  internal: 500,
  provider_failed: 502,
  photo_unavailable: 502,
  mail_failed: 502,
  unavailable: 503,
  email_not_configured: 503,
  storage_full: 507,
} as const

export type ErrorCode = keyof typeof errorStatuses

/** Finer causes, each under a code, so that an app which does not know one still has words for it. */
export const errorReasons = {
  abusive_words: 'invalid_request',
  sale_offer: 'invalid_request',
  suspended: 'forbidden',
  under_review: 'forbidden',
  nickname_disallowed: 'nickname_required',
  nickname_reserved: 'nickname_taken',
} as const satisfies Record<string, ErrorCode>

export type ErrorReason = keyof typeof errorReasons

export const errorAnswerSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    reason: z.enum(Object.keys(errorReasons) as ErrorReason[]).optional(),
    message: z.string(),
    requestId: z.string(),
  }),
})

export type ErrorAnswer = z.infer<typeof errorAnswerSchema>
