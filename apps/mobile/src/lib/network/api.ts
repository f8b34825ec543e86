import {
  errorAnswerSchema,
  pathOf,
  type AnswerOf,
  type Endpoint,
  type ErrorCode,
  type ErrorReason,
  type RequestOf,
} from '@adoption/shared'
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios'
import { conform } from './conform'
import { connection } from './connection'
import { serverUrl } from './server-url'

const TIMEOUT_MS = 15_000

export type FailureCode = ErrorCode | 'unreachable'

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status?: number,
    readonly reason?: ErrorReason
  ) {
    super(code)
  }
}

export const failureCode = (error: unknown) =>
  error instanceof ApiFailure ? error.code : 'internal'

/** The finest cause that this release knows. */
export const failureCause = (error: unknown) =>
  (error instanceof ApiFailure && error.reason) || failureCode(error)

/** Whether the same call may succeed later. */
export const isTemporary = (error: unknown) =>
  error instanceof ApiFailure && (!error.status || error.status >= 500 || error.status === 429)

interface Credentials {
  token: () => string | null
  onRefused: (token: string) => void
}

let credentials: Credentials | undefined

/** The session store lends its token to every call, and hears when the server refuses it. */
export function setCredentials(next: Credentials) {
  credentials = next
}

interface Options extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> {
  /** Sent in place of the session's. */
  token?: string | null
  form?: FormData
  headers?: Record<string, string>
}

export async function request<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { token = credentials?.token(), form, headers, ...options }: Options = {}
): Promise<AnswerOf<E>> {
  const { params, query, body } = input as Partial<Record<string, Record<string, unknown>>>
  try {
    const { data } = await axios.request<unknown>({
      method: endpoint.method,
      url: serverUrl + pathOf(endpoint, params),
      params: query,
      // A list is sent as a repeated parameter, without brackets.
      paramsSerializer: { indexes: null },
      data: form ?? body,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      timeout: TIMEOUT_MS,
      // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for data.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
      ...options,
    })
    connection.setState({ serverReachable: true })
    return ((endpoint.response && conform(endpoint.response, data)) ?? data) as AnswerOf<E>
  } catch (error) {
    if (isCancel(error) || !isAxiosError<{ error?: { code?: unknown } } | undefined>(error))
      throw error
    // An answer without our error body comes from a proxy, not from the server.
    const answer = error.response?.data
    const refusal = answer?.error?.code ? conform(errorAnswerSchema, answer)?.error : undefined
    const { code, reason } = refusal ?? {}
    connection.setState({ serverReachable: code !== undefined })
    if (code === 'unauthorized' && token) credentials?.onRefused(token)
    throw code
      ? new ApiFailure(code, error.response?.status, reason)
      : new ApiFailure('unreachable')
  }
}
